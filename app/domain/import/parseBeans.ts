import * as v from 'valibot';

import type {ImportSource, MarkEntry} from './importSource';
import {assertRowCount} from './limits';
import {parseJson} from './parseJson';
import {parseStatus} from './vocabulary';

/** The line between the two JSON documents of a beans backup. */
export const BEANS_SEPARATOR_PATTERN = /^--- *$/m;

const UNMARKED_GROUP_KEY = 0;
/** beans gives this key to a country when one of its regions is marked. */
const DERIVED_GROUP_KEY = -1;

const groupsSchema = v.object({
  grps: v.optional(v.record(v.string(), v.object({name: v.string()})), {}),
});
const visitsSchema = v.object({locs: v.record(v.string(), v.number())});

/** beans has no statuses: the user's name for a group of places stands for one. */
export function parseBeans(text: string): ImportSource {
  const [groupsText, visitsText] = text.split(BEANS_SEPARATOR_PATTERN);
  const {grps: groups} = parseJson(groupsSchema, groupsText);
  const locations = Object.entries(parseJson(visitsSchema, visitsText).locs);
  assertRowCount(locations.length);

  const marks = locations
    .filter(
      ([, key]) => key !== UNMARKED_GROUP_KEY && key !== DERIVED_GROUP_KEY,
    )
    .map(([code, groupKey]): MarkEntry => {
      const groupName = groups[groupKey]?.name ?? String(groupKey);
      const status = parseStatus(groupName) ?? null;
      return {
        line: null,
        query: {type: 'beansCode', code},
        status,
        unknownStatusLabel: status === null ? groupName : undefined,
        year: null,
      };
    });
  return {marks, trips: [], issues: []};
}
