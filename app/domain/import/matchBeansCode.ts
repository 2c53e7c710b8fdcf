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

/** The regions whose beans code is neither their HASC code nor their ISO 3166-2 code. */
const REGION_IDS_BY_CODE: Record<string, string | undefined> = {
  DEU_BR: 'DE-BB',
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
  ESP_LO: 'ES-RI',
  ESP_MU: 'ES-MC',
  ESP_NA: 'ES-NC',
  ESP_PM: 'ES-IB',
  IND_AP: 'IN-AP',
  ITA_16: 'IT-75',
  ITA_19: 'IT-82',
  RUS_MoscowCity: 'RU-MOW',
  RUS_MS: 'RU-MOS',
};

/** Elsewhere an ISO look-up would be wrong: CHN_HA is Hainan, and ISO CN-HA is Henan. */
const ISO_CODED_COUNTRIES = ['ES', 'GB', 'IT'];

function findRegion(
  code: string,
  iso2: string,
  gazetteer: Gazetteer,
): Region | undefined {
  const suffix = code.slice(code.indexOf('_') + 1);
  const regionId = REGION_IDS_BY_CODE[code];
  if (regionId !== undefined || ISO_CODED_COUNTRIES.includes(iso2)) {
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
