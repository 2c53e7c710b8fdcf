import {getToday, getYear} from '../../domain/dates';
import type {ImportSource, PlaceEntry} from '../../domain/import/importSource';
import type {NameMatch} from '../../domain/import/matchNames';
import {matchQuery} from '../../domain/import/matchQuery';
import {
  resolveSource,
  type ResolvedImport,
} from '../../domain/import/resolveSource';
import type {Locale} from '../../domain/locales';
import type {SqlExecutor} from '../storage/sqlDatabase';
import {createGazetteer} from './createGazetteer';
import type {ImportControl} from './ImportContext';
import {getIndexBuilders} from './nameIndexes';
import {reportProgress} from './reportProgress';

/** The number of entries matched between two yields to the event loop. */
const BATCH_SIZE = 100;

/** Matches every place in `source` against the reference data. */
export async function matchSource(
  referenceDatabase: SqlExecutor,
  source: ImportSource,
  locale: Locale,
  control: ImportControl,
): Promise<ResolvedImport> {
  for (const buildIndex of getIndexBuilders(locale)) {
    buildIndex();
    await reportProgress(control, 0);
  }

  const gazetteer = createGazetteer(referenceDatabase, locale);
  const entries: PlaceEntry[] = [
    ...source.marks,
    ...source.trips.flatMap(trip => trip.places),
  ];
  const matchesByEntry = new Map<PlaceEntry, NameMatch[]>();
  for (let index = 0; index < entries.length; index += BATCH_SIZE) {
    const batch = entries.slice(index, index + BATCH_SIZE);
    await gazetteer.loadCities(batch.map(entry => entry.query));
    for (const entry of batch) {
      matchesByEntry.set(entry, matchQuery(entry.query, gazetteer));
    }
    await reportProgress(control, matchesByEntry.size / entries.length);
  }
  return resolveSource(source, matchesByEntry, getYear(getToday()));
}
