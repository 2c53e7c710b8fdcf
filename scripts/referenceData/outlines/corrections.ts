import type {RegionType} from '../../../app/domain/places';

/** Country codes by `gu_a3`, where `iso_a2` is `-1` or names the administering state. */
export const COUNTRY_BY_MAP_UNIT: Readonly<Record<string, string>> = {
  // Disputed territories without an ISO code.
  CYN: 'XC',
  SOL: 'XS',
  // Territories that are marked on their own.
  BVT: 'BV',
  CCK: 'CC',
  CXR: 'CX',
  GLP: 'GP',
  GUF: 'GF',
  MTQ: 'MQ',
  MYT: 'YT',
  NSV: 'SJ',
  REU: 'RE',
  // Leases, bases and uninhabited land, which would otherwise be holes in the map.
  CLP: 'FR',
  CSI: 'AU',
  ESB: 'CY',
  KAB: 'KZ',
  KAS: 'IN',
  USG: 'CU',
  WSB: 'CY',
};

/** The Spratly Islands: reefs with six claimants and no country code. */
export const OMITTED_MAP_UNITS: readonly string[] = ['PGA'];

/** Country codes by `iso_3166_2`. */
export const COUNTRY_BY_SUBDIVISION: Readonly<Record<string, string>> = {
  'GE-AB': 'XA',
  'MA-16': 'EH',
  'NL-BQ1': 'BQ',
  'NL-BQ2': 'BQ',
  'NL-BQ3': 'BQ',
  // Crimea and Sevastopol have `iso_a2` RU.
  'UA-40': 'UA',
  'UA-43': 'UA',
};

/** By `adm1_code`, the feature that holds a division's geometry, where the source has swapped them. */
export const GEOMETRY_SOURCE_BY_FEATURE: Readonly<Record<string, string>> = {
  'ECU-1289': 'ECU-1290',
  'ECU-1290': 'ECU-1289',
  'ERI-1561': 'ERI-1563',
  'ERI-1562': 'ERI-1564',
  'ERI-1563': 'ERI-1562',
  'ERI-1564': 'ERI-1561',
  'GUY-671': 'GUY-679',
  'GUY-673': 'GUY-674',
  'GUY-674': 'GUY-673',
  'GUY-676': 'GUY-680',
  'GUY-677': 'GUY-671',
  'GUY-678': 'GUY-677',
  'GUY-679': 'GUY-678',
  'GUY-680': 'GUY-676',
};

/** Region ids by `adm1_code`, where `iso_3166_2` is wrong or repeats. */
export const REGION_BY_FEATURE: Readonly<Record<string, string>> = {
  'AFG-1753': 'AF-DAY',
  'AFG-1759': 'AF-PKA',
  'AFG-1769': 'AF-PAN',
  'AFG-3413': 'AF-PIA',
  'COL-1399': 'CO-DC',
  'HRV-1604': 'HR-11',
  'IRN-5490': 'IR-32',
  'LAO-3283': 'LA-VT',
  // Coded as Govisümber, but drawn at Baganuur, a district of Ulaanbaatar.
  'MNG-3330': 'MN-1',
  'MOZ-5854': 'MZ-MPM',
  'PER-587': 'PE-LMA',
  'RUS-2364': 'RU-MOS',
  'RUS-2365': 'RU-MOW',
  'SLB-3507': 'SB-WE',
};

/** Region ids by `iso_3166_2`, for placeholders and for divisions that belong to a larger one. */
export const REGION_BY_SUBDIVISION: Readonly<Record<string, string>> = {
  '-99-X06~': 'IN-LA',
  '-99-X13~': 'CU-14',
  '-99-X16~': 'CY-03',
  '-99-X17~': 'CY-02',
  'AU-X03~': 'AU-TAS',
  'BS-X01~': 'BS-NP',
  'ES-ML': 'ES-ML',
  'IS-0': 'IS-1',
  'LR-X1~': 'LR-GP',
  'LR-X2~': 'LR-RG',
  'TJ-X01~': 'TJ-RA',
  // Norway's county mergers of 2018 and 2020 that are still in force.
  'NO-04': 'NO-34',
  'NO-05': 'NO-34',
  'NO-09': 'NO-42',
  'NO-10': 'NO-42',
  'NO-12': 'NO-46',
  'NO-14': 'NO-46',
  'NO-16': 'NO-50',
  'NO-17': 'NO-50',
  // Hungary's cities with county rights, each in the county around it.
  'HU-BC': 'HU-BE',
  'HU-DE': 'HU-HB',
  'HU-DU': 'HU-FE',
  'HU-ED': 'HU-PE',
  'HU-EG': 'HU-HE',
  'HU-GY': 'HU-GS',
  'HU-HV': 'HU-CS',
  'HU-KM': 'HU-BK',
  'HU-KV': 'HU-SO',
  'HU-MI': 'HU-BZ',
  'HU-NK': 'HU-ZA',
  'HU-NY': 'HU-SZ',
  'HU-PS': 'HU-BA',
  'HU-SD': 'HU-CS',
  'HU-SF': 'HU-FE',
  'HU-SH': 'HU-VA',
  'HU-SK': 'HU-JN',
  'HU-SN': 'HU-GS',
  'HU-SS': 'HU-TO',
  'HU-ST': 'HU-NO',
  'HU-TB': 'HU-KE',
  'HU-VM': 'HU-VE',
  'HU-ZE': 'HU-ZA',
};

/** Region ids by `region_cod` in Spain, where it differs from ISO 3166-2, and by `gu_a3` in the UK. */
export const REGION_BY_GROUP: Readonly<Record<string, string>> = {
  'ES.LO': 'ES-RI',
  'ES.MU': 'ES-MC',
  'ES.NA': 'ES-NC',
  'ES.PM': 'ES-IB',
  ENG: 'GB-ENG',
  NIR: 'GB-NIR',
  SCT: 'GB-SCT',
  WLS: 'GB-WLS',
};

/** English names that are missing, ambiguous or not the usual ones in CLDR and Natural Earth. */
export const ENGLISH_REGION_NAMES: Readonly<Record<string, string>> = {
  'BY-HO': 'Gomel',
  'BY-HR': 'Grodno',
  'BY-MA': 'Mogilev',
  'CL-LI': 'O’Higgins',
  'CL-MA': 'Magallanes',
  'CO-DC': 'Bogotá',
  'CZ-JC': 'South Bohemia',
  'CZ-JM': 'South Moravia',
  'CZ-MO': 'Moravia-Silesia',
  'CZ-PL': 'Plzeň',
  'CZ-ST': 'Central Bohemia',
  'ES-MC': 'Murcia',
  'ES-MD': 'Madrid',
  'ES-NC': 'Navarre',
  'FR-GES': 'Grand Est',
  'FR-NOR': 'Normandy',
  'FR-PAC': 'Provence-Alpes-Côte d’Azur',
  'FR-PDL': 'Pays de la Loire',
  'GR-A1': 'Attica',
  'IN-DH': 'Dadra and Nagar Haveli and Daman and Diu',
  'IR-02': 'West Azerbaijan',
  'IS-1': 'Capital Region',
  'IS-3': 'West Iceland',
  'IS-5': 'Northwest Iceland',
  'IS-6': 'Northeast Iceland',
  'IS-7': 'East Iceland',
  'IS-8': 'South Iceland',
  'JP-01': 'Hokkaido',
  'JP-26': 'Kyoto',
  'JP-27': 'Osaka',
  'KR-29': 'Gwangju',
  'MX-DIF': 'Mexico City',
  'NZ-MBH': 'Marlborough',
  'OM-BJ': 'Al Batinah South',
  'OM-SH': 'Ash Sharqiyah South',
  'OM-SS': 'Ash Sharqiyah North',
  'PL-DS': 'Lower Silesia',
  'PL-KP': 'Kuyavia-Pomerania',
  'PL-MZ': 'Masovia',
  'PL-PM': 'Pomerania',
  'PL-SL': 'Silesia',
  'PL-WN': 'Warmia-Masuria',
  'PL-ZP': 'West Pomerania',
  'RU-AL': 'Altai Republic',
  'RU-BU': 'Buryatia',
  'RU-CE': 'Chechnya',
  'RU-CHU': 'Chukotka',
  'RU-CU': 'Chuvashia',
  'RU-KB': 'Kabardino-Balkaria',
  'RU-KC': 'Karachay-Cherkessia',
  'RU-LEN': 'Leningrad Oblast',
  'RU-MOS': 'Moscow Oblast',
  'RU-UD': 'Udmurtia',
  'RU-YAN': 'Yamalo-Nenets',
  'RU-YEV': 'Jewish Autonomous Oblast',
  'TJ-RA': 'Districts of Republican Subordination',
  'TW-CYI': 'Chiayi',
  'TW-CYQ': 'Chiayi County',
  'UA-32': 'Kyiv Oblast',
  'UA-43': 'Crimea',
  'UA-51': 'Odesa',
  'US-DC': 'Washington, D.C.',
  'VE-A': 'Capital District',
};

/** The type that CLDR appends to the English names of some of a country's regions. */
export const REGION_NAME_SUFFIXES: Readonly<Record<string, string>> = {
  AL: ' County',
  BD: ' Division',
  GM: ' Division',
  HU: ' County',
  LT: ' County',
  PL: ' Voivodeship',
};

/** Types that start Natural Earth's translations ("Präfektur Akita"), which would all sort under one letter. */
export const REGION_TYPE_WORDS: readonly string[] = [
  'Canton',
  'Cantone',
  'Changwat',
  'Gemeinde',
  'Gmina',
  'Gouvernement',
  'Kanton',
  'Komitat',
  'Municipio',
  'Präfektur',
  'Préfecture',
  'Prefektur',
  'Prefektura',
  'Qark',
  'Voivodato',
  'Województwo',
  'Woiwodschaft',
  'Woiwodschap',
  'Префектура',
  'префектура',
];

/** The countries whose English region names in CLDR are folk names, such as "Odeshchyna". */
export const COUNTRIES_WITHOUT_CLDR_NAMES: readonly string[] = ['UA'];

/** Types that Natural Earth's `type_en` has wrong. */
export const REGION_TYPE_CORRECTIONS: Readonly<Record<string, RegionType>> = {
  'AR-B': 'province',
  'AR-V': 'province',
  'BY-MI': 'region',
  'EE-74': 'county',
  'IN-HP': 'state',
  'KH-18': 'province',
  'KH-24': 'province',
  'KR-46': 'province',
  'KR-47': 'province',
  'KR-50': 'municipality',
  'MN-035': 'province',
  'MN-037': 'province',
};

/**
 * The Moroccan regions that extend into Western Sahara, each with the two `[lon, lat]`
 * vertices at which its outline meets the border at 27°40′ N.
 */
export const WESTERN_SAHARA_CUTS: Readonly<
  Record<string, readonly [start: number[], end: number[]]>
> = {
  'MA-14': [
    [-11.813, 27.662],
    [-8.817, 27.6615],
  ],
  'MA-15': [
    [-11.813, 27.662],
    [-13.178, 27.663],
  ],
};
