import type {Database} from 'better-sqlite3';
import * as v from 'valibot';
import type {UnescoSite} from '../../app/domain/places';
import {ADDED_SITE_COUNTRIES} from './corrections';
import {parseSource} from './files';

export interface SourceSite extends Omit<UnescoSite, 'name'> {
  /** Keyed by locale. A missing translation is null. */
  names: Record<string, string | null>;
}

/** Names may contain HTML tags, such as `<i>` around a foreign word. */
function removeMarkup(name: string): string {
  return name
    .replace(/<br\s*\/?>/gi, ' ')
    .replace(/<[^>]*>/g, '')
    .replace(/\s+/g, ' ')
    .trim();
}

const integerSchema = v.pipe(v.string(), v.digits(), v.transform(Number));
const nameSchema = v.pipe(v.string(), v.transform(removeMarkup));
const translationSchema = v.pipe(
  v.nullable(nameSchema),
  v.transform(name => name || null),
);

const exportSchema = v.pipe(
  v.array(
    v.object({
      id_no: integerSchema,
      date_inscribed: integerSchema,
      category: v.pipe(
        v.string(),
        v.toLowerCase(),
        v.picklist(['cultural', 'natural', 'mixed']),
      ),
      iso_codes: v.nullable(v.array(v.pipe(v.string(), v.regex(/^[A-Z]{2}$/)))),
      name_en: v.pipe(nameSchema, v.nonEmpty()),
      name_fr: translationSchema,
      name_es: translationSchema,
      name_ru: translationSchema,
      name_ar: translationSchema,
      name_zh: translationSchema,
    }),
  ),
  v.nonEmpty(),
);

/** Parses the JSON text of UNESCO's export, or of a fixture in the same format. */
export function parseUnescoSites(json: string): SourceSite[] {
  return parseSource('The site list', exportSchema, JSON.parse(json)).map(
    row => ({
      id: row.id_no,
      names: {
        en: row.name_en,
        fr: row.name_fr,
        es: row.name_es,
        ru: row.name_ru,
        ar: row.name_ar,
        zh: row.name_zh,
      },
      category: row.category,
      inscriptionYear: row.date_inscribed,
      countryIso2s: [
        ...new Set([
          ...(row.iso_codes ?? []),
          ...(ADDED_SITE_COUNTRIES[row.id_no] ?? []),
        ]),
      ],
    }),
  );
}

export function writeUnescoSiteTable(
  database: Database,
  sites: readonly SourceSite[],
): void {
  database.exec(`
    CREATE TABLE unesco_sites (
      id INTEGER PRIMARY KEY,
      category TEXT NOT NULL,
      inscription_year INTEGER NOT NULL,
      country_iso2s TEXT NOT NULL, -- JSON array
      names TEXT NOT NULL -- JSON object keyed by locale
    )`);
  const statement = database.prepare(
    'INSERT INTO unesco_sites VALUES (?, ?, ?, ?, ?)',
  );
  database.transaction(() => {
    for (const site of sites) {
      statement.run(
        site.id,
        site.category,
        site.inscriptionYear,
        JSON.stringify(site.countryIso2s),
        JSON.stringify(site.names),
      );
    }
  })();
}
