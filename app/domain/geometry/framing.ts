import {mergeBounds, type Bounds} from './bounds';
import {WORLD_WIDTH} from './projection';

/**
 * Returns the narrowest bounds that contain all of `boundsList`, which must not be empty.
 * They extend east of the world if that is narrower, as for Fiji with Samoa.
 */
export function mergeBoundsAcrossAntimeridian(
  boundsList: readonly Bounds[],
): Bounds {
  const direct = mergeBounds(boundsList);
  const wrapped = mergeBounds(
    boundsList.map(([minX, minY, maxX, maxY]) => {
      const offset = maxX < 0 ? WORLD_WIDTH : 0;
      return [minX + offset, minY, maxX + offset, maxY];
    }),
  );
  // The usual view of the world is preferred unless the other is much narrower.
  return wrapped[2] - wrapped[0] < (direct[2] - direct[0]) * 0.6
    ? wrapped
    : direct;
}
