import {thinPoints} from './scene';

const VIEWPORT = {x: 500, y: 500, resolution: 10, width: 100, height: 100};

test('thinPoints keeps one point of a cell', () => {
  const points = [
    {x: 110, y: 110},
    {x: 120, y: 120},
    {x: 800, y: 800},
  ];

  expect(thinPoints(points, VIEWPORT, 10)).toEqual([
    {x: 12, y: 12},
    {x: 80, y: 80},
  ]);
});

test('thinPoints omits points outside the viewport', () => {
  expect(thinPoints([{x: -50, y: 500}], VIEWPORT, 10)).toEqual([]);
});
