import type {ImportIssue, IssueReason} from '../../domain/import/importSource';
import type {ImportPlan} from '../../domain/import/planImport';
import {changesMark, type PlannedMark} from '../../domain/import/planMarks';
import {changesTrip, type PlannedTrip} from '../../domain/import/planTrips';
import type {Question, ResolvedImport} from '../../domain/import/resolveSource';
import {MARK_KINDS} from '../../domain/userData';

type Section = 'questions' | 'unmatched' | 'added' | 'existing' | 'ignored';

type PreviewRow = {key: string} & (
  | {type: 'question'; question: Question}
  | {type: 'issue'; issue: ImportIssue}
  | {type: 'mark'; mark: PlannedMark}
  | {type: 'trip'; trip: PlannedTrip}
);

export type PreviewItem =
  | {type: 'header'; key: Section; rowCount: number}
  | {
      type: 'row';
      key: string;
      row: PreviewRow;
      isFirst: boolean;
      isLast: boolean;
    };

/** The issues that are no fault in the input. */
const IGNORED_REASONS: readonly IssueReason[] = [
  'aboveHeader',
  'ignoredColumn',
  'notVisited',
  'shortenedName',
  'shortenedNote',
];

export function isIgnoredPart(issue: ImportIssue): boolean {
  return IGNORED_REASONS.includes(issue.reason);
}

function createSection(
  section: Section,
  rows: readonly PreviewRow[],
): PreviewItem[] {
  if (rows.length === 0) {
    return [];
  }
  return [
    {type: 'header', key: section, rowCount: rows.length},
    ...rows.map((row, index): PreviewItem => ({
      type: 'row',
      key: row.key,
      row,
      isFirst: index === 0,
      isLast: index === rows.length - 1,
    })),
  ];
}

function createPlanRows(
  {marks, trips}: ImportPlan,
  isChange: boolean,
): PreviewRow[] {
  return [
    ...trips
      .filter(trip => changesTrip(trip) === isChange)
      .map((trip): PreviewRow => ({type: 'trip', key: trip.key, trip})),
    ...MARK_KINDS.flatMap(kind =>
      marks.filter(mark => mark.place.kind === kind),
    )
      .filter(mark => changesMark(mark) === isChange)
      .map((mark): PreviewRow => ({type: 'mark', key: mark.key, mark})),
  ];
}

/** Returns the preview as one flat list, with what needs the user's attention first. */
export function createPreviewItems(
  {questions, issues}: ResolvedImport,
  plan: ImportPlan,
): PreviewItem[] {
  const issueRows = issues.map((issue, index) => ({
    type: 'issue' as const,
    key: `issue:${index}`,
    issue,
  }));
  return [
    ...createSection(
      'questions',
      questions.map(question => ({
        type: 'question',
        key: question.key,
        question,
      })),
    ),
    ...createSection(
      'unmatched',
      issueRows.filter(({issue}) => !isIgnoredPart(issue)),
    ),
    ...createSection('added', createPlanRows(plan, true)),
    ...createSection('existing', createPlanRows(plan, false)),
    ...createSection(
      'ignored',
      issueRows.filter(({issue}) => isIgnoredPart(issue)),
    ),
  ];
}
