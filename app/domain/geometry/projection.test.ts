import {projectBounds, projectCoordinates} from './projection';

test('projectCoordinates maps the antimeridian to the edge of the world', () => {
  expect(projectCoordinates({lat: 0, lon: 180}).x).toBeCloseTo(500_000);
});

test('projectCoordinates maps 60° N to the Miller northing of 1.1968 radians', () => {
  const unitsPerRadian = 1_000_000 / (2 * Math.PI);

  expect(projectCoordinates({lat: 60, lon: 0}).y / unitsPerRadian).toBeCloseTo(
    -1.1968,
    3,
  );
});

test('projectBounds continues east of the world when west is greater than east', () => {
  const [minX, , maxX] = projectBounds({
    west: 144,
    south: -20,
    east: -144,
    north: 0,
  });

  expect([Math.round(minX), Math.round(maxX)]).toEqual([400_000, 600_000]);
});
