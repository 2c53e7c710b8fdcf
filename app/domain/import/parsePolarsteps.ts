import * as v from 'valibot';

import type {CalendarDate} from '../userData';
import type {ImportSource, PlaceEntry} from './importSource';
import {assertRowCount} from './limits';
import {parseDate} from './parseDate';
import {parseJson} from './parseJson';

/** The paths of each step's photos, keyed by step id. */
export type StepPhotoPaths = ReadonlyMap<string, readonly string[]>;

const MAX_UNIX_SECONDS = 2 ** 32;

const textSchema = v.pipe(v.nullish(v.string(), ''), v.trim());
const unixSecondsSchema = v.pipe(
  v.number(),
  v.minValue(-MAX_UNIX_SECONDS),
  v.maxValue(MAX_UNIX_SECONDS),
);
const stepSchema = v.object({
  id: v.union([v.number(), v.string()]),
  name: textSchema,
  display_name: textSchema,
  description: textSchema,
  start_time: v.nullish(unixSecondsSchema),
  location: v.nullish(
    v.object({
      name: textSchema,
      country_code: textSchema,
      lat: v.number(),
      lon: v.number(),
    }),
  ),
});
const tripSchema = v.object({
  name: textSchema,
  summary: textSchema,
  start_date: unixSecondsSchema,
  end_date: v.nullish(unixSecondsSchema),
  timezone_id: textSchema,
  all_steps: v.array(stepSchema),
});

type Step = v.InferOutput<typeof stepSchema>;

/** A missing or unknown `timeZone` means UTC, never the device's zone. */
function getCalendarDate(
  unixSeconds: number,
  timeZone: string,
): CalendarDate | undefined {
  const formatDate = (zone: string): string =>
    new Intl.DateTimeFormat('en-US', {
      year: 'numeric',
      month: '2-digit',
      day: '2-digit',
      timeZone: zone,
    }).format(unixSeconds * 1000);
  try {
    return parseDate(formatDate(timeZone || 'UTC'))?.monthFirst;
  } catch {
    return parseDate(formatDate('UTC'))?.monthFirst;
  }
}

function createPlaceEntry({location, ...step}: Step): PlaceEntry[] {
  if (!location) {
    return [];
  }
  const names = [location.name, step.display_name, step.name].filter(Boolean);
  return [
    {
      line: null,
      query: {
        type: 'location',
        names,
        countryIso2: location.country_code.toUpperCase(),
        coordinates: {lat: location.lat, lon: location.lon},
      },
    },
  ];
}

function createNote(summary: string, steps: readonly Step[]): string | null {
  const stepNotes = steps
    .filter(step => step.description !== '')
    .map(step =>
      [step.display_name || step.name, step.description].join('\n').trim(),
    );
  return [summary, ...stepNotes].join('\n\n').trim() || null;
}

/** Parses one `trip.json`. A trip that is still under way ends on the day of its last step. */
export function parsePolarsteps(
  text: string,
  stepPhotoPaths: StepPhotoPaths = new Map(),
): ImportSource {
  const trip = parseJson(tripSchema, text);
  const steps = trip.all_steps;
  assertRowCount(steps.length);

  const endTime =
    trip.end_date ??
    steps.reduce(
      (latestTime, step) => Math.max(latestTime, step.start_time ?? latestTime),
      trip.start_date,
    );
  const startDate = getCalendarDate(trip.start_date, trip.timezone_id);
  const endDate = getCalendarDate(endTime, trip.timezone_id);
  if (!startDate || !endDate || endDate < startDate) {
    const reason = startDate && endDate ? 'reversedDates' : 'invalidDate';
    return {
      marks: [],
      trips: [],
      issues: [{line: null, text: trip.name, reason}],
    };
  }

  return {
    marks: [],
    trips: [
      {
        id: null,
        line: null,
        name: trip.name || steps[0]?.display_name || startDate,
        startDate,
        endDate,
        note: createNote(trip.summary, steps),
        places: steps.flatMap(createPlaceEntry),
        photoPaths: steps.flatMap(
          step => stepPhotoPaths.get(String(step.id)) ?? [],
        ),
      },
    ],
    issues: [],
  };
}
