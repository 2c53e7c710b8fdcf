import type {Size} from '../../../domain/geometry/bounds';
import {layOutPhotoGrid} from '../../../domain/travelBook/photoGrid';
import type {TripPhoto} from '../../../domain/userData';
import {markup} from './markup';
import type {Block} from './pagination';

export function createPhotoBlock(
  photos: readonly TripPhoto[],
  box: Size,
): Block {
  const grid = layOutPhotoGrid(photos, box);
  return {
    height: grid.height,
    photoSlots: grid.slots,
    render: photoSources =>
      markup`${grid.slots.map(
        ({photo, x, y, width, height}) =>
          markup`<img alt="" style="inset-inline-start:${x}pt;top:${y}pt;width:${width}pt;height:${height}pt" src="${{html: photoSources.get(photo.id) ?? ''}}">`,
      )}`,
  };
}
