import * as v from 'valibot';

import {countCodePoints} from './textLength';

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
