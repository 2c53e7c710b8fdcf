import {strToU8, zipSync} from 'fflate';

/** A trip from 3 to 9 May 2023 with a step in Porto and one in Lisbon. */
export function createPolarstepsTrip(values: object = {}): string {
  return JSON.stringify({
    name: 'Portugal by train',
    start_date: Date.UTC(2023, 4, 3, 12) / 1000,
    end_date: Date.UTC(2023, 4, 9, 12) / 1000,
    all_steps: [
      {
        id: 11,
        display_name: 'Porto',
        location: {name: 'Porto', country_code: 'PT', lat: 41.15, lon: -8.61},
      },
      {
        id: 12,
        display_name: 'Lisboa',
        location: {name: 'Lisboa', country_code: 'PT', lat: 38.72, lon: -9.14},
      },
    ],
    ...values,
  });
}

/** Returns a ZIP file with `files`, which maps each path to its content. */
export function createZipFile(
  files: Record<string, string | Uint8Array>,
): Buffer {
  const entries = Object.entries(files).map(([path, content]) => [
    path,
    typeof content === 'string' ? strToU8(content) : new Uint8Array(content),
  ]);
  return Buffer.from(zipSync(Object.fromEntries(entries)));
}

/** Returns a Polarsteps export of the default trip, with `photos` in its first step. */
export function createPolarstepsArchive(photos: readonly Uint8Array[]): Buffer {
  return createZipFile({
    'user/user.json': '{}',
    'trip/portugal_7/trip.json': createPolarstepsTrip(),
    ...Object.fromEntries(
      photos.map((photo, index) => [
        `trip/portugal_7/porto_11/photos/${index}.jpg`,
        photo,
      ]),
    ),
  });
}
