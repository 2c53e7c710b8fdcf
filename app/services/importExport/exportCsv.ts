import {getToday} from '../../domain/dates';
import {
  formatMarksCsv,
  formatTripsCsv,
  type PlaceNames,
} from '../../domain/import/formatCsv';
import type {Locale} from '../../domain/locales';
import {toPlaceReferences} from '../../domain/trips';
import type {PlaceReference} from '../../domain/userData';
import {getCountryName} from '../reference/countries';
import {getRegion, getRegionCountryIso2} from '../reference/regions';
import {getCitiesByIds} from '../storage/cityRepository';
import {getAllMarks} from '../storage/importRepository';
import {getTrips} from '../storage/tripRepository';
import type {ImportContext} from './ImportContext';

export type CsvContent = 'marks' | 'trips';

async function loadPlaceNames(
  {referenceDatabase}: ImportContext,
  references: readonly PlaceReference[],
  locale: Locale,
): Promise<(reference: PlaceReference) => PlaceNames> {
  const cityIds = references
    .filter(({kind}) => kind === 'city')
    .map(({refId}) => Number(refId));
  const cities = await getCitiesByIds(referenceDatabase, cityIds);
  const citiesByRefId = new Map(cities.map(city => [String(city.id), city]));

  return ({kind, refId}) => {
    switch (kind) {
      case 'country':
        return {country: getCountryName(refId, locale), region: '', city: ''};
      case 'region':
        return {
          country: getCountryName(getRegionCountryIso2(refId), locale),
          region: getRegion(refId, locale)?.name ?? '',
          city: '',
        };
      case 'city': {
        const city = citiesByRefId.get(refId);
        return {
          country: city ? getCountryName(city.countryIso2, locale) : '',
          region: city?.admin1 ?? '',
          city: city?.name ?? '',
        };
      }
    }
  };
}

/** Returns null if there is nothing to export. Place names are in `locale`. */
export async function createCsv(
  context: ImportContext,
  content: CsvContent,
  locale: Locale,
): Promise<string | null> {
  if (content === 'marks') {
    const marks = await getAllMarks(context.userDatabase);
    return marks.length === 0
      ? null
      : formatMarksCsv(marks, await loadPlaceNames(context, marks, locale));
  }
  const trips = await getTrips(context.userDatabase);
  return trips.length === 0
    ? null
    : formatTripsCsv(
        trips,
        await loadPlaceNames(context, trips.flatMap(toPlaceReferences), locale),
      );
}

/** Writes the CSV file for the share sheet and returns its path, or null if there is nothing to export. */
export async function exportCsv(
  context: ImportContext,
  content: CsvContent,
  locale: Locale,
): Promise<string | null> {
  const {fileSystem} = context;
  const text = await createCsv(context, content, locale);
  if (text === null) {
    return null;
  }
  // The receiving app may read the file after the sheet closes, so it stays until the next export.
  const outputDirectory = `${fileSystem.cacheDirectory}/csvExport/${content}`;
  const path = `${outputDirectory}/Farflung-${content}-${getToday()}.csv`;
  await fileSystem.removePath(outputDirectory);
  await fileSystem.createDirectory(outputDirectory);
  await fileSystem.writeText(path, text);
  return path;
}
