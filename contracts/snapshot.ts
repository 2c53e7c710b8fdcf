import * as v from 'valibot';

import {isCalendarDate} from '../app/domain/dates';
import {DEFAULT_LOCALE, LOCALES} from '../app/domain/locales';
import {
  isOrderedRange,
  tripDateSchema,
  tripNameSchema,
  tripNoteSchema,
} from '../app/domain/trips';
import {MARK_KINDS, MARK_STATUSES} from '../app/domain/userData';
import {wishNoteSchema, wishTitleSchema} from '../app/domain/wishes';

/** Increment this when an earlier release would lose data by restoring the new format. */
export const SNAPSHOT_VERSION = 1;

/** Any non-empty text, so a row whose place is missing from this build's reference data is kept. */
const identifierSchema = v.pipe(v.string(), v.nonEmpty());
const integerSchema = v.pipe(v.number(), v.safeInteger());
const positiveIntegerSchema = v.pipe(integerSchema, v.minValue(1));
const timestampSchema = v.pipe(
  v.string(),
  v.isoTimestamp(),
  v.check(text => !Number.isNaN(Date.parse(text)), 'Unparsable timestamp'),
);

/** One file directly inside `photos/`. The name has no separator and cannot be `..`. */
const photoUriSchema = v.pipe(v.string(), v.regex(/^photos\/[\w-][\w.-]*$/));

const placeMarkSchema = v.object({
  id: identifierSchema,
  kind: v.picklist(MARK_KINDS),
  refId: identifierSchema,
  status: v.picklist(MARK_STATUSES),
  firstVisitedYear: v.nullable(v.pipe(positiveIntegerSchema, v.maxValue(9999))),
  updatedAt: timestampSchema,
});

const unescoVisitSchema = v.object({
  siteId: integerSchema,
  visitedAt: v.nullable(v.pipe(v.string(), v.check(isCalendarDate))),
});

const tripSchema = v.pipe(
  v.object({
    id: identifierSchema,
    name: tripNameSchema,
    startDate: tripDateSchema,
    endDate: tripDateSchema,
    note: v.nullable(tripNoteSchema),
    createdAt: timestampSchema,
    updatedAt: timestampSchema,
  }),
  v.check(trip => isOrderedRange(trip), 'endDate is before startDate'),
);

const tripPlaceSchema = v.object({
  tripId: identifierSchema,
  kind: v.picklist(['country', 'city']),
  refId: identifierSchema,
});

const tripPhotoSchema = v.object({
  id: identifierSchema,
  tripId: identifierSchema,
  localUri: photoUriSchema,
  width: positiveIntegerSchema,
  height: positiveIntegerSchema,
  addedAt: timestampSchema,
});

const wishItemSchema = v.object({
  id: identifierSchema,
  title: wishTitleSchema,
  note: v.nullable(wishNoteSchema),
  countryIso2s: v.pipe(v.array(identifierSchema), v.readonly()),
  done: v.boolean(),
  doneAt: v.nullable(timestampSchema),
  createdAt: timestampSchema,
});

/** Checks that no two rows have the same values for all of `keys`. */
function checkUnique<Row>(
  ...keys: (keyof Row & string)[]
): v.CheckAction<Row[], string> {
  return v.check(
    rows =>
      new Set(rows.map(row => JSON.stringify(keys.map(key => row[key]))))
        .size === rows.length,
    `Two rows have the same ${keys.join(', ')}`,
  );
}

const userTablesSchema = v.object({
  placeMarks: v.pipe(
    v.array(placeMarkSchema),
    checkUnique('id'),
    checkUnique('kind', 'refId'),
  ),
  unescoVisits: v.pipe(v.array(unescoVisitSchema), checkUnique('siteId')),
  trips: v.pipe(v.array(tripSchema), checkUnique('id')),
  tripPlaces: v.pipe(
    v.array(tripPlaceSchema),
    checkUnique('tripId', 'kind', 'refId'),
  ),
  tripPhotos: v.pipe(
    v.array(tripPhotoSchema),
    checkUnique('id'),
    checkUnique('localUri'),
  ),
  wishItems: v.pipe(v.array(wishItemSchema), checkUnique('id')),
});

export type UserTables = v.InferOutput<typeof userTablesSchema>;

function hasValidTripIds({trips, tripPlaces, tripPhotos}: UserTables): boolean {
  const tripIds = new Set(trips.map(trip => trip.id));
  return [...tripPlaces, ...tripPhotos].every(row => tripIds.has(row.tripId));
}

/** The part of `snapshot.json` that every version has. */
export const snapshotVersionSchema = v.object({version: positiveIntegerSchema});

/** `snapshot.json`. Unknown keys are dropped, so a file cannot grant Pro through `settings`. */
export const snapshotSchema = v.pipe(
  v.object({
    version: v.literal(SNAPSHOT_VERSION),
    createdAt: timestampSchema,
    settings: v.object({
      themeId: identifierSchema,
      showDisputed: v.boolean(),
      locale: v.fallback(v.picklist(LOCALES), DEFAULT_LOCALE),
    }),
    ...userTablesSchema.entries,
  }),
  v.check(
    snapshot => hasValidTripIds(snapshot),
    'A tripId references a missing trip',
  ),
);

export type Snapshot = v.InferOutput<typeof snapshotSchema>;
