import type {BookContext} from '../../app/components/travelBook/document/BookContext';
import {
  exportBook,
  type ExportedBook,
  type ExportRequest,
} from '../../app/components/travelBook/exportBook';
import type {Locale} from '../../app/domain/locales';
import type {MarkMap} from '../../app/domain/marks';
import {A4_PAPER} from '../../app/domain/travelBook/paper';
import type {BookScope} from '../../app/domain/travelBook/scope';
import {summarizeBook} from '../../app/domain/travelBook/summary';
import type {MarkKind} from '../../app/domain/userData';
import {createI18n} from '../../app/i18n/createI18n';
import {createFormatters} from '../../app/i18n/formatters';
import {getMarks} from '../../app/services/storage/markRepository';
import {getTrips} from '../../app/services/storage/tripRepository';
import {THEMES} from '../../app/styles/themes';
import {addCleanupTask} from './cleanupTasks';
import type {TestServices} from './createTestServices';
import {openTestReferenceDatabase, openTestUserDatabase} from './testDatabases';

interface TestBookOptions
  extends
    Partial<Pick<BookContext, 'paper' | 'hasWatermark' | 'showDisputed'>>,
    Partial<Pick<ExportRequest, 'signal' | 'onProgress'>> {
  scope?: BookScope;
  locale?: Locale;
}

/** Exports the data of `services` without the app, and adds the HTML to the result. */
export async function exportTestBook(
  services: TestServices,
  {
    scope = {kind: 'all'},
    locale = 'en',
    paper = A4_PAPER,
    hasWatermark = true,
    showDisputed = true,
    signal = new AbortController().signal,
    onProgress = () => {},
  }: TestBookOptions = {},
): Promise<ExportedBook & {html: string}> {
  const userDatabase = await openTestUserDatabase(services.userDatabasePath);
  const referenceDatabase = await openTestReferenceDatabase();
  addCleanupTask(userDatabase.close);
  addCleanupTask(referenceDatabase.close);
  const loadMarks = async (kind: MarkKind): Promise<MarkMap> =>
    new Map(
      (await getMarks(userDatabase, kind)).map(mark => [mark.refId, mark]),
    );
  const history = {
    trips: await getTrips(userDatabase),
    countryMarks: await loadMarks('country'),
    cityMarks: await loadMarks('city'),
  };
  const book = await exportBook({
    services,
    databases: {userDatabase, referenceDatabase},
    context: {
      t: createI18n(locale).t,
      locale,
      formatters: createFormatters(locale),
      colors: THEMES.coral.colors,
      paper,
      showDisputed,
      hasWatermark,
    },
    summary: summarizeBook(history, scope),
    signal,
    onProgress,
  });
  return {...book, html: await services.fileSystem.readText(book.path)};
}
