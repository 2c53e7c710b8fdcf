import type {Region} from '../places';
import {
  createCountryPlace,
  createMatch,
  createRegionPlace,
  type Gazetteer,
  type PlaceMatch,
} from './gazetteer';

/** beans uses GADM's codes, which differ from ISO's for these territories. */
const ISO2_BY_GADM_CODE = new Map(
  Object.entries({
    CHN_HK: 'HK',
    CHN_MO: 'MO',
    XKO: 'XK',
    ZNC: 'XC',
  }),
);

/** The regions whose beans code the rules in `findRegion` would miss or mistake. */
const REGION_IDS_BY_CODE: Record<string, string | undefined> = {
  CHL_AR: 'CL-AR',
  CHL_LL: 'CL-LL',
  CHL_LR: 'CL-LR',
  COL_CU: 'CO-CUN',
  DEU_BR: 'DE-BB',
  ECU_GU: 'EC-G',
  ECU_PI: 'EC-P',
  ESP_LO: 'ES-RI',
  ESP_MU: 'ES-MC',
  ESP_NA: 'ES-NC',
  ESP_PM: 'ES-IB',
  FIN_LP: 'FI-10',
  FRA_AC: 'FR-NAQ',
  FRA_AO: 'FR-GES',
  FRA_AR: 'FR-ARA',
  FRA_BF: 'FR-BFC',
  FRA_BT: 'FR-BRE',
  FRA_CE: 'FR-COR',
  FRA_CN: 'FR-CVL',
  FRA_IF: 'FR-IDF',
  FRA_LP: 'FR-OCC',
  FRA_NC: 'FR-HDF',
  FRA_ND: 'FR-NOR',
  FRA_PL: 'FR-PDL',
  FRA_PR: 'FR-PAC',
  HND_CP: 'HN-SB',
  HUN_PE: 'HU-PE',
  IND_AP: 'IN-AP',
  IRN_TH: 'IR-07',
  ITA_16: 'IT-75',
  ITA_19: 'IT-82',
  KOR_CN: 'KR-46',
  KOR_GB: 'KR-43',
  KOR_GN: 'KR-44',
  KOR_KB: 'KR-47',
  KOR_KJ: 'KR-29',
  KOR_TG: 'KR-27',
  OMN_DH: 'OM-BU',
  OMN_ZA: 'OM-ZA',
  POL_02: 'PL-DS',
  POL_18: 'PL-PK',
  POL_20: 'PL-PD',
  POL_26: 'PL-SK',
  RUS_MS: 'RU-MOS',
  RUS_MoscowCity: 'RU-MOW',
  THA_NK: 'TH-43',
  TWN_KH: 'TW-KHH',
  TWN_NT: 'TW-TPQ',
  TWN_TG: 'TW-TXG',
  TWN_TN: 'TW-TNN',
  TWN_TP: 'TW-TPE',
};

/** One code for both Ceuta and Melilla, which does not say which of them was visited. */
const AMBIGUOUS_CODE = 'ESP_ML';

/** Elsewhere an ISO look-up would be wrong: CHN_HA is Hainan, and ISO CN-HA is Henan. */
const ISO_CODED_COUNTRIES = ['ES', 'GB', 'IT'];

function findRegion(
  code: string,
  iso2: string,
  gazetteer: Gazetteer,
): Region | undefined {
  if (code === AMBIGUOUS_CODE) {
    return undefined;
  }
  const suffix = code.slice(code.indexOf('_') + 1);
  const regionId = REGION_IDS_BY_CODE[code];
  // A HASC suffix has two letters, so a single one is ISO's: VEN_Z.
  const isIsoCode = ISO_CODED_COUNTRIES.includes(iso2) || suffix.length === 1;
  if (regionId !== undefined || isIsoCode) {
    return gazetteer.getRegion(regionId ?? `${iso2}-${suffix}`);
  }
  // A region without a HASC code has its name there: BEL_Wallonie.
  return suffix.length > 2
    ? gazetteer.findRegions(suffix).find(region => region.countryIso2 === iso2)
    : gazetteer.findRegionByHascCode(`${iso2}.${suffix}`);
}

/** Matches `FRA` or `USA_CA`. A region, known or not, also yields its country, as it does in beans. */
export function matchBeansCode(
  code: string,
  gazetteer: Gazetteer,
): PlaceMatch[] {
  const countryCode = ISO2_BY_GADM_CODE.has(code) ? code : code.split('_')[0];
  const iso2 = gazetteer.findCountryByCode(
    ISO2_BY_GADM_CODE.get(countryCode) ?? countryCode,
  );
  if (iso2 === undefined) {
    return [createMatch(code, [])];
  }
  const countryMatch = createMatch(countryCode, [createCountryPlace(iso2)]);
  if (code === countryCode) {
    return [countryMatch];
  }
  const region = findRegion(code, iso2, gazetteer);
  return [
    countryMatch,
    createMatch(code, region ? [createRegionPlace(region)] : []),
  ];
}
