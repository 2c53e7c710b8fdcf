import type {Size} from '../../../domain/geometry/bounds';

/** Returns the size at which `photo` fits inside `viewport`. */
export function fitSize(photo: Size, viewport: Size): Size {
  const scale = Math.min(
    viewport.width / photo.width,
    viewport.height / photo.height,
  );
  return {width: photo.width * scale, height: photo.height * scale};
}

/** Limits `offset` on one axis, so that no gap opens between the photo and the viewport's edge. */
export function clampOffset(
  offset: number,
  scaledLength: number,
  viewportLength: number,
): number {
  'worklet';
  const maxOffset = Math.max(0, (scaledLength - viewportLength) / 2);
  return Math.min(maxOffset, Math.max(-maxOffset, offset));
}

/**
 * Returns the offset that keeps `focus` stationary when the scale is multiplied by
 * `scaleChange`. `offset` and `focus` are measured from the viewport's centre.
 */
export function getZoomedOffset(
  offset: number,
  focus: number,
  scaleChange: number,
): number {
  'worklet';
  return focus - (focus - offset) * scaleChange;
}
