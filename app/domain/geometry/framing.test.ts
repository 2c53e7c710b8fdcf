import {mergeBoundsAcrossAntimeridian} from './framing';

test('bounds on both sides of the antimeridian are merged across it', () => {
  const bounds = mergeBoundsAcrossAntimeridian([
    [490_000, 0, 495_000, 10],
    [-480_000, 0, -475_000, 10],
  ]);

  expect(bounds).toEqual([490_000, 0, 525_000, 10]);
});

test('bounds on both sides of the prime meridian are merged across it', () => {
  const bounds = mergeBoundsAcrossAntimeridian([
    [-200_000, 0, -190_000, 10],
    [10_000, 0, 20_000, 10],
  ]);

  expect(bounds).toEqual([-200_000, 0, 20_000, 10]);
});
