import {createHatchPath} from './pathData';

const SIZE = {width: 20, height: 20};

test('createHatchPath draws diagonals from edge to edge of a square', () => {
  const square = [0, 0, 70, 0, 70, 70, 0, 70];

  expect(createHatchPath([square], SIZE)).toBe('M0 35L35 0M35 70L70 35');
});

test('createHatchPath interrupts a diagonal at a hole', () => {
  const triangle = [0, 0, 60, 0, 0, 60];
  const hole = [10, 10, 20, 10, 20, 30, 10, 30];

  expect(createHatchPath([triangle, hole], SIZE)).toBe(
    'M0 35L10 25M20 15L35 0',
  );
});
