// Every difference between the sources and the generated country, city and site data.
// The outlines and regions have their own table in outlines/.
import type {Locale} from '../../app/domain/locales';
import type {Continent} from '../../app/domain/places';

/** UN observer states, which count toward the 195 with the 193 members. */
export const OBSERVER_STATES = ['PS', 'VA'];

export const DISPUTED_TERRITORIES = ['EH', 'TW', 'XA', 'XC', 'XK', 'XS'];

/** UN M49 assigns these subantarctic territories to the nearest continent. */
export const ANTARCTIC_TERRITORIES = ['AQ', 'BV', 'GS', 'HM', 'TF'];

interface AddedTerritory {
  continent: Continent;
  capital: string;
  areaKm2: number;
  population: number;
  neighbours: string[];
  names: Record<Locale, string>;
}

/**
 * Territories with no ISO 3166 code, which neither CLDR nor world-countries lists.
 * The figures are rounded estimates. The names follow Natural Earth, apart from
 * its Polish "Somalia" and its Indonesian and Korean "Northern Cyprus".
 */
export const ADDED_TERRITORIES: Record<string, AddedTerritory> = {
  XA: {
    continent: 'AS',
    capital: 'Sukhumi',
    areaKm2: 8665,
    population: 244_000,
    neighbours: ['GE', 'RU'],
    names: {
      en: 'Abkhazia',
      es: 'Abjasia',
      fr: 'Abkhazie',
      de: 'Abchasien',
      it: 'Abcasia',
      pt: 'Abecásia',
      nl: 'Abchazië',
      pl: 'Abchazja',
      ru: 'Абхазия',
      uk: 'Абхазія',
      tr: 'Abhazya',
      ar: 'أبخازيا',
      hi: 'अबख़ाज़िया',
      id: 'Abkhazia',
      ja: 'アブハジア',
      ko: '압하지야',
      zh: '阿布哈兹',
    },
  },
  XC: {
    continent: 'AS',
    capital: 'North Nicosia',
    areaKm2: 3355,
    population: 380_000,
    neighbours: ['CY'],
    names: {
      en: 'Northern Cyprus',
      es: 'Chipre del Norte',
      fr: 'Chypre du Nord',
      de: 'Nordzypern',
      it: 'Cipro del Nord',
      pt: 'Chipre do Norte',
      nl: 'Noord-Cyprus',
      pl: 'Cypr Północny',
      ru: 'Северный Кипр',
      uk: 'Північний Кіпр',
      tr: 'Kuzey Kıbrıs',
      ar: 'شمال قبرص',
      hi: 'उत्तरी साइप्रस',
      id: 'Siprus Utara',
      ja: '北キプロス',
      ko: '북키프로스',
      zh: '北塞浦路斯',
    },
  },
  XS: {
    continent: 'AF',
    capital: 'Hargeisa',
    areaKm2: 176_120,
    population: 6_200_000,
    neighbours: ['DJ', 'ET', 'SO'],
    names: {
      en: 'Somaliland',
      es: 'Somalilandia',
      fr: 'Somaliland',
      de: 'Somaliland',
      it: 'Somaliland',
      pt: 'Somalilândia',
      nl: 'Somaliland',
      pl: 'Somaliland',
      ru: 'Сомалиленд',
      uk: 'Сомаліленд',
      tr: 'Somaliland',
      ar: 'أرض الصومال',
      hi: 'सोमालीलैंड',
      id: 'Somaliland',
      ja: 'ソマリランド',
      ko: '소말릴란드',
      zh: '索马里兰',
    },
  },
};

/** Replaces fields of world-countries. Of several capitals (South Africa), the first is used. */
export const COUNTRY_OVERRIDES: Record<
  string,
  {areaKm2?: number; capital?: string | null; neighbours?: string[]} | undefined
> = {
  // The source has the former capital; GeoNames has this one.
  GQ: {capital: 'Ciudad de la Paz'},
  // The source's capital is a historical name of the city centre.
  HK: {capital: null},
  // The source lists India, with which there is no land border.
  LK: {neighbours: []},
  // The source uses dated or rare spellings.
  MN: {capital: 'Ulaanbaatar'},
  PF: {capital: 'Papeete'},
  US: {capital: 'Washington, D.C.'},
  // The source's area is -1.
  SJ: {areaKm2: 61_399},
  // The source has the legislative seat, Lobamba.
  SZ: {capital: 'Mbabane'},
};

/** CLDR's default names for these are long official forms ("Hong Kong SAR China"). */
export const SHORT_NAME_COUNTRIES = ['HK', 'MM', 'MO', 'PS'];

/** Common names that neither CLDR nor world-countries lists. */
export const COUNTRY_ALIASES: Record<string, string[] | undefined> = {
  AE: ['UAE'],
  BQ: ['Bonaire', 'Saba', 'Sint Eustatius'],
  BS: ['The Bahamas', 'Bahamas, The'],
  CD: [
    'DRC',
    'Democratic Republic of the Congo',
    'Congo, Democratic Republic of the',
    'Zaire',
  ],
  CG: ['Congo', 'Congo, Republic of the'],
  GB: ['Britain', 'England', 'Scotland', 'Wales', 'Northern Ireland'],
  GM: ['The Gambia', 'Gambia, The'],
  KP: ['Korea, North'],
  KR: ['Korea, South', 'Korea'],
  MK: ['Macedonia'],
  MM: ['Burma'],
  NL: ['Holland'],
  PF: ['Tahiti'],
  SJ: ['Svalbard'],
  US: ['USA', 'America'],
  VA: ['Holy See', 'Vatican'],
  XC: ['North Cyprus', 'Turkish Republic of Northern Cyprus'],
};

/** Codes in common use for Kosovo, which world-countries calls UNK. */
export const ADDED_ISO3_CODES = {XKX: 'XK', XKK: 'XK'};

/** country-flag-icons has no flag of Somaliland. This one omits the inscription. */
export const ADDED_FLAGS: Record<string, string | undefined> = {
  XS: '<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 513 342"><path fill="#FFF" d="M0 0h513v342H0z"/><path fill="#006D21" d="M0 0h513v114H0z"/><path fill="#DF0000" d="M0 228h513v114H0z"/><path d="m256.5 126 29.4 90.5-77-55.9h95.2l-77 55.9z"/></svg>',
};

/** GeoNames feature codes of districts and of historical, abandoned or destroyed places. */
export const EXCLUDED_FEATURE_CODES = ['PPLX', 'PPLH', 'PPLQ', 'PPLW', 'PPLCH'];

/** The cities of these countries get no region name. */
export const COUNTRIES_WITHOUT_ADMIN1_NAMES = [
  'TW', // GeoNames has four historical divisions, such as Takao and Fukien.
  'VN', // GeoNames reassigned the codes after the city list was dumped.
];

/** GeoNames gives the cities of the added territories these codes, so the outlines decide. */
export const RECODED_COUNTRIES = ['CY', 'GE', 'SO'];

/**
 * Alternate names that are left out: airport and port codes ("PAR"), two-letter
 * syllables ("Pa" for Chongqing), and automatic transliterations, which start in
 * lowercase ("ba li").
 */
export const EXCLUDED_ALTERNATE_NAME_PATTERN =
  /^[A-Z]{3,5}$|^[A-Za-z]{2}$|^[a-z]/;

/** The word for "city" that ends many Chinese, Japanese and Korean names: "교토 시", "広島市". Both forms are kept. */
export const CITY_SUFFIX_PATTERN = / 시$|(?<=..)市$/;

/** Abbreviations that travellers use and that the pattern above would exclude. */
export const CITY_ABBREVIATIONS = [
  'CDMX',
  'DC',
  'HCMC',
  'KL',
  'LA',
  'NY',
  'NYC',
  'SF',
];

/** UNESCO codes a site by its state only. These sites are also listed under a territory. */
export const ADDED_SITE_COUNTRIES: Record<number, string[] | undefined> = {
  148: ['IL', 'PS'], // Old City of Jerusalem, which has no code
  266: ['PR'], // La Fortaleza and San Juan
  487: ['PN'], // Henderson Island
  577: ['HM'], // Heard and McDonald Islands
  724: ['XK'], // Medieval Monuments in Kosovo
  740: ['SH'], // Gough and Inaccessible Islands
  819: ['CW'], // Willemstad
  983: ['BM'], // St George
  1110: ['MO'], // Historic Centre of Macao
  1115: ['NC'], // Lagoons of New Caledonia
  1149: ['GL'], // Ilulissat Icefjord
  1306: ['NF'], // Australian Convict Sites
  1317: ['RE'], // Pitons, cirques and remparts
  1500: ['GI'], // Gorham's Cave
  1529: ['PF'], // Taputapuātea
  1536: ['GL'], // Kujataa
  1557: ['GL'], // Aasivissuit – Nipisat
  1603: ['TF'], // French Austral Lands and Seas
  1657: ['MQ'], // Mount Pelée
  1707: ['PF'], // Marquesas Islands
};
