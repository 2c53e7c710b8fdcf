import type english from '../../i18n/locales/en.json';

export interface Credit {
  subject: keyof typeof english.settings.about.subjects;
  source: string;
  sourceUrl: string;
  /** Null for a work in the public domain. */
  licence: string | null;
  licenceUrl: string;
  isModified: boolean;
}

/** Keep in step with the table of sources in docs/data.md. */
export const DATA_CREDITS: readonly Credit[] = [
  {
    subject: 'cities',
    source: 'GeoNames',
    sourceUrl: 'https://www.geonames.org',
    licence: 'CC BY 4.0',
    licenceUrl: 'https://creativecommons.org/licenses/by/4.0/',
    isModified: true,
  },
  {
    subject: 'outlines',
    source: 'Natural Earth',
    sourceUrl: 'https://www.naturalearthdata.com',
    licence: null,
    licenceUrl: 'https://www.naturalearthdata.com/about/terms-of-use/',
    isModified: true,
  },
  {
    subject: 'facts',
    source: 'mledoze/countries',
    sourceUrl: 'https://github.com/mledoze/countries',
    licence: 'ODbL 1.0',
    licenceUrl: 'https://opendatacommons.org/licenses/odbl/1-0/',
    isModified: true,
  },
  {
    subject: 'names',
    source: 'Unicode CLDR',
    sourceUrl: 'https://cldr.unicode.org',
    licence: 'Unicode-3.0',
    licenceUrl: 'https://www.unicode.org/license.txt',
    isModified: true,
  },
  {
    subject: 'flags',
    source: 'country-flag-icons',
    sourceUrl: 'https://gitlab.com/catamphetamine/country-flag-icons',
    licence: 'MIT',
    licenceUrl: 'https://opensource.org/license/mit',
    isModified: true,
  },
  {
    subject: 'sites',
    source: 'UNESCO',
    sourceUrl: 'https://data.unesco.org',
    licence: 'CC BY-SA 4.0',
    licenceUrl: 'https://creativecommons.org/licenses/by-sa/4.0/',
    isModified: true,
  },
];

export const DESIGN_CREDITS: readonly Credit[] = [
  {
    subject: 'font',
    source: 'Manrope',
    sourceUrl: 'https://github.com/sharanda/manrope',
    licence: 'OFL 1.1',
    licenceUrl: 'https://openfontlicense.org',
    isModified: false,
  },
  {
    subject: 'icons',
    source: 'Material Design Icons',
    sourceUrl: 'https://pictogrammers.com/library/mdi/',
    licence: 'Apache 2.0',
    licenceUrl: 'https://www.apache.org/licenses/LICENSE-2.0',
    isModified: false,
  },
];
