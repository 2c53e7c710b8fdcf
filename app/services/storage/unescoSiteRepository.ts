import type {Locale} from '../../domain/locales';
import type {UnescoSite} from '../../domain/places';
import type {SqlValue} from '../platform/DatabaseDriver';
import type {SqlExecutor} from './sqlDatabase';

interface SiteRow extends Omit<UnescoSite, 'countryIso2s'> {
  countryIso2sJson: string;
}

/** Returns the sites that satisfy `condition`, in order of inscription. UNESCO names them in six languages; other locales get English. */
async function querySites(
  database: SqlExecutor,
  locale: Locale,
  condition: string,
  parameter: SqlValue,
): Promise<UnescoSite[]> {
  const rows = await database.query<SiteRow>(
    `SELECT id, coalesce(names ->> ?, names ->> 'en') AS name, category,
       inscription_year AS inscriptionYear, country_iso2s AS countryIso2sJson
     FROM unesco_sites
     WHERE ${condition}
     ORDER BY inscription_year, id`,
    [locale, parameter],
  );
  return rows.map(({countryIso2sJson, ...site}) => ({
    ...site,
    countryIso2s: JSON.parse(countryIso2sJson),
  }));
}

/** A transboundary site is listed under each of its countries. */
export function getSitesOfCountry(
  database: SqlExecutor,
  countryIso2: string,
  locale: Locale,
): Promise<UnescoSite[]> {
  return querySites(
    database,
    locale,
    '? IN (SELECT value FROM json_each(country_iso2s))',
    countryIso2,
  );
}

/** An unknown id is left out. */
export function getSitesByIds(
  database: SqlExecutor,
  ids: readonly number[],
  locale: Locale,
): Promise<UnescoSite[]> {
  return querySites(
    database,
    locale,
    'id IN (SELECT value FROM json_each(?))',
    JSON.stringify(ids),
  );
}
