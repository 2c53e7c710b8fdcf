import type {MarkStatus} from '../userData';
import type {Place} from './gazetteer';
import type {ResolvedPlace} from './resolveSource';

/** What the user decides in the preview. A null answer leaves the question's rows out. */
export interface ImportChoices {
  /** For places that the input gives no status. */
  defaultStatus: MarkStatus;
  placeAnswers: ReadonlyMap<string, Place | null>;
  statusAnswers: ReadonlyMap<string, MarkStatus | null>;
  /** The keys of the planned marks and trips that the user deselected. */
  excludedKeys: ReadonlySet<string>;
}

export const DEFAULT_CHOICES: ImportChoices = {
  defaultStatus: 'been',
  placeAnswers: new Map(),
  statusAnswers: new Map(),
  excludedKeys: new Set(),
};

/** Returns null while the place's question has no answer. */
export function getChosenPlace(
  {target}: ResolvedPlace,
  {placeAnswers}: ImportChoices,
): Place | null {
  return typeof target === 'string'
    ? (placeAnswers.get(target) ?? null)
    : target;
}
