import * as v from 'valibot';

import {countCodePoints} from './textLength';
import type {WishItem} from './userData';

export const MAX_WISH_TITLE_LENGTH = 120;
export const MAX_WISH_NOTE_LENGTH = 2000;

/** Each issue's message is an error code. */
export const wishTitleSchema = v.pipe(
  v.string(),
  v.trim(),
  v.nonEmpty('titleRequired'),
  v.check(
    title => countCodePoints(title) <= MAX_WISH_TITLE_LENGTH,
    'titleTooLong',
  ),
);

export const wishNoteSchema = v.pipe(
  v.string(),
  v.trim(),
  v.check(note => countCodePoints(note) <= MAX_WISH_NOTE_LENGTH, 'noteTooLong'),
);

export const WISH_FILTERS = ['all', 'open', 'done'] as const;

export type WishFilter = (typeof WISH_FILTERS)[number];

export type WishCompletion = Pick<WishItem, 'done' | 'doneAt'>;

export interface WishInput {
  title: string;
  note: string;
  countryIso2s: readonly string[];
}

export interface WishErrors {
  title?: 'titleRequired' | 'titleTooLong';
  note?: 'noteTooLong';
}

export function getWishErrors({title, note}: WishInput): WishErrors {
  return {
    title: v.safeParse(wishTitleSchema, title).issues?.[0].message,
    note: v.safeParse(wishNoteSchema, note).issues?.[0].message,
  } as WishErrors;
}

/** Returns `input` as it is stored: trimmed, with null for a blank note. Throws if `input` is invalid. */
export function parseWishInput(
  input: WishInput,
): Pick<WishItem, keyof WishInput> {
  return {
    title: v.parse(wishTitleSchema, input.title),
    note: v.parse(wishNoteSchema, input.note) || null,
    countryIso2s: input.countryIso2s,
  };
}

export function filterWishItems(
  items: readonly WishItem[],
  filter: WishFilter,
): WishItem[] {
  return items.filter(
    item => filter === 'all' || item.done === (filter === 'done'),
  );
}
