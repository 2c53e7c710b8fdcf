import {foldText} from '../textSearch';
import {MAX_TRIP_NAME_LENGTH, MAX_TRIP_NOTE_LENGTH} from '../trips';
import {getPlaceKey, type Place} from './gazetteer';
import type {
  ImportIssue,
  ImportSource,
  MarkEntry,
  PlaceEntry,
  TripEntry,
} from './importSource';
import type {NameMatch} from './matchNames';

export interface PlaceQuestion {
  type: 'place';
  /** Equal for every occurrence of one name with the same candidates. */
  key: string;
  line: number | null;
  text: string;
  candidates: Place[];
}

export interface StatusQuestion {
  type: 'status';
  key: string;
  line: number | null;
  text: string;
}

export type Question = PlaceQuestion | StatusQuestion;

export interface ResolvedPlace {
  /** The place, or the key of the question that decides it. */
  target: Place | string;
  /** A row with `kind` and `ref_id`, which implies no other change. */
  isLiteral: boolean;
}

export interface ResolvedMark
  extends ResolvedPlace, Pick<MarkEntry, 'status' | 'year'> {
  statusQuestionKey: string | null;
}

export interface ResolvedTrip extends Omit<TripEntry, 'places'> {
  places: ResolvedPlace[];
}

/** An import after matching. It does not depend on the user's data or answers. */
export interface ResolvedImport {
  marks: ResolvedMark[];
  trips: ResolvedTrip[];
  questions: Question[];
  /** In order of their lines. */
  issues: ImportIssue[];
}

/** Sorts the matches of each entry of `source` into places, questions and issues. */
export function resolveSource(
  source: ImportSource,
  matchesByEntry: ReadonlyMap<PlaceEntry, readonly NameMatch[]>,
  currentYear: number,
): ResolvedImport {
  const questionsByKey = new Map<string, Question>();
  const issues = [...source.issues];

  function addQuestion(question: Question): string {
    if (!questionsByKey.has(question.key)) {
      questionsByKey.set(question.key, question);
    }
    return question.key;
  }

  function resolveEntry(
    entry: PlaceEntry,
  ): (ResolvedPlace & {match: NameMatch})[] {
    const {line, query} = entry;
    return (matchesByEntry.get(entry) ?? []).flatMap(match => {
      const {text, candidates, isAmbiguous} = match;
      if (candidates.length === 0) {
        issues.push({line, text, reason: 'unknownPlace'});
        return [];
      }
      const target = isAmbiguous
        ? addQuestion({
            type: 'place',
            key: [foldText(text), ...candidates.map(getPlaceKey)].join(),
            line,
            text,
            candidates,
          })
        : candidates[0];
      return [{target, isLiteral: query.type === 'reference', match}];
    });
  }

  function resolveMarks(entry: MarkEntry): ResolvedMark[] {
    const {line, unknownStatusLabel: label} = entry;
    return resolveEntry(entry).map(({target, isLiteral, match}) => {
      const year = match.year ?? entry.year;
      const isFutureYear = year !== null && year > currentYear && !isLiteral;
      if (isFutureYear) {
        issues.push({
          line,
          text: `${match.text} ${year}`,
          reason: 'invalidYear',
        });
      }
      return {
        target,
        isLiteral,
        status: match.status ?? entry.status,
        statusQuestionKey:
          label === undefined
            ? null
            : addQuestion({
                type: 'status',
                key: `status:${foldText(label)}`,
                line,
                text: label,
              }),
        year: isFutureYear ? null : year,
      };
    });
  }

  function resolveTrip(trip: TripEntry): ResolvedTrip {
    const limitLength = (
      text: string,
      maxLength: number,
      reason: ImportIssue['reason'],
    ): string => {
      const codePoints = Array.from(text);
      if (codePoints.length > maxLength) {
        issues.push({line: trip.line, text: trip.name, reason});
      }
      return codePoints.slice(0, maxLength).join('').trim();
    };
    return {
      ...trip,
      name: limitLength(trip.name, MAX_TRIP_NAME_LENGTH, 'shortenedName'),
      note:
        trip.note &&
        limitLength(trip.note, MAX_TRIP_NOTE_LENGTH, 'shortenedNote'),
      places: trip.places.flatMap(resolveEntry),
    };
  }

  const marks = source.marks.flatMap(resolveMarks);
  const trips = source.trips.map(resolveTrip);
  return {
    marks,
    trips,
    questions: [...questionsByKey.values()],
    issues: issues.sort(
      (first, second) => (first.line ?? 0) - (second.line ?? 0),
    ),
  };
}
