import fc from 'fast-check';

import {decodeRing, encodeRing} from './ringEncoding';

test('encodeRing writes the reference example of the encoded polyline format', () => {
  const ring = [3850000, -12020000, 4070000, -12095000, 4325200, -12645300];

  expect(encodeRing(ring)).toBe('_p~iF~ps|U_ulLnnqC_mqNvxq`@');
});

test('decodeRing reverses encodeRing', () => {
  const coordinate = fc.integer({min: -500_000, max: 500_000});

  fc.assert(
    fc.property(fc.array(fc.tuple(coordinate, coordinate)), vertices => {
      expect(decodeRing(encodeRing(vertices.flat()))).toEqual(vertices.flat());
    }),
    {seed: 1},
  );
});
