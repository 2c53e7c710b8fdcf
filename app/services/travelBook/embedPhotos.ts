import type {PhotoSlot} from '../../domain/travelBook/photoGrid';
import type {TripPhoto} from '../../domain/userData';
import {throwIfCancelled} from '../backup/operationControl';
import {getPhotoPath} from '../photos/photoFiles';
import {DiskFullError} from '../platform/FileSystem';
import type {Services} from '../platform/Services';

const JPEG_QUALITY = 0.7;
const MAX_PIXELS_PER_POINT = 240 / 72;

/** The assumed compression of a photo in base64, until measured photos outweigh it. */
const INITIAL_SAMPLE = {byteCount: 250_000, pixelCount: 1_000_000};

type PhotoServices = Pick<Services, 'fileSystem' | 'imageResizer'>;

interface EmbedOptions {
  /** The target for the total length of the data URIs. */
  byteBudget: number;
  signal: AbortSignal;
  onProgress: (completedCount: number) => void;
}

/** Returns the scale, in points per pixel, at which the photo covers its slot. */
function getCoverScale({photo, width, height}: PhotoSlot<TripPhoto>): number {
  return Math.max(width / photo.width, height / photo.height);
}

/** Returns the printed area of the whole photo, with the part that its slot crops. */
function getPrintedArea(slot: PhotoSlot<TripPhoto>): number {
  return slot.photo.width * slot.photo.height * getCoverScale(slot) ** 2;
}

/** Returns null if the photo's file is missing or unreadable. */
async function encodePhoto(
  {fileSystem, imageResizer}: PhotoServices,
  slot: PhotoSlot<TripPhoto>,
  pixelsPerPoint: number,
): Promise<{dataUri: string; pixelCount: number} | null> {
  const {photo} = slot;
  const longEdge = Math.max(photo.width, photo.height) * getCoverScale(slot);
  const image = await imageResizer
    .resizeImage(getPhotoPath(fileSystem, photo.localUri), {
      maxLongEdge: Math.max(1, Math.round(longEdge * pixelsPerPoint)),
      quality: JPEG_QUALITY,
    })
    .catch(error => {
      if (error instanceof DiskFullError) {
        throw error;
      }
      return null;
    });
  if (!image) {
    return null;
  }
  try {
    return {
      dataUri: `data:image/jpeg;base64,${await fileSystem.readBase64(image.path)}`,
      pixelCount: image.width * image.height,
    };
  } finally {
    await fileSystem.removePath(image.path);
  }
}

/**
 * Returns a data URI for each readable photo of `slots`, by photo id. Each has the
 * highest resolution at which the remaining photos still fit the remaining budget.
 */
export async function embedPhotos(
  services: PhotoServices,
  slots: readonly PhotoSlot<TripPhoto>[],
  {byteBudget, signal, onProgress}: EmbedOptions,
): Promise<Map<string, string>> {
  const dataUris = new Map<string, string>();
  const sample = {...INITIAL_SAMPLE};
  let remainingByteCount = byteBudget;
  let remainingArea = slots.reduce(
    (area, slot) => area + getPrintedArea(slot),
    0,
  );

  for (const [index, slot] of slots.entries()) {
    throwIfCancelled(signal);
    onProgress(index);
    // The floor keeps the last photos legible when earlier ones exceeded the estimate.
    const pixelBudget =
      (Math.max(remainingByteCount, byteBudget / slots.length) *
        sample.pixelCount) /
      sample.byteCount;
    const image = await encodePhoto(
      services,
      slot,
      Math.min(MAX_PIXELS_PER_POINT, Math.sqrt(pixelBudget / remainingArea)),
    );
    remainingArea -= getPrintedArea(slot);
    if (image) {
      dataUris.set(slot.photo.id, image.dataUri);
      remainingByteCount -= image.dataUri.length;
      sample.byteCount += image.dataUri.length;
      sample.pixelCount += image.pixelCount;
    }
  }
  return dataUris;
}
