import {projectCoordinates} from '../geometry/projection';
import {layOutCityLabels} from './cityLabels';

const KYOTO = {name: 'Kyoto', lat: 35, lon: 135.8};

function createViewport(center, width = 400) {
  return {...projectCoordinates(center), resolution: 200, width, height: 200};
}

test('a label is to the right of its dot', () => {
  expect(layOutCityLabels([KYOTO], createViewport(KYOTO))).toMatchObject([
    {name: 'Kyoto', x: 206, y: 93},
  ]);
});

test('a city has no label once every side of its dot is taken', () => {
  const labels = layOutCityLabels(Array(6).fill(KYOTO), createViewport(KYOTO));

  expect(labels.length).toBeLessThanOrEqual(4);
});

test('a label that would leave the map is omitted', () => {
  expect(layOutCityLabels([KYOTO], createViewport(KYOTO, 20))).toEqual([]);
});

test('a city across the antimeridian has a label', () => {
  const apia = {name: 'Apia', lat: -14, lon: -172};

  const labels = layOutCityLabels([apia], createViewport({lat: -14, lon: 179}));

  expect(labels).toHaveLength(1);
});
