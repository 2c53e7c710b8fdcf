import {REGION_TYPES, type RegionType} from '../../../app/domain/places';

/**
 * The countries that have regions, by what most of their regions are called. A country is
 * absent if the source's divisions are outdated, not the ones travellers know, or too small to tap.
 */
const COUNTRIES_BY_REGION_TYPE: Readonly<Record<RegionType, string>> = {
  state: 'AT AU BR DE IN MX MY NG SS US VE',
  province:
    'AF AM AO AR BE BG CA CN CR CU DO EC GA IR KG KH KP KR LA MN MZ NL PA PL RW SA SB TH TM TR VU ZA ZM ZW',
  region:
    'AE BD BY CL CM CZ DJ DK ER ES FI FJ FR GE GM GR GW GY IS IT MM NA NE NZ PE RU SK SN SZ TG TJ TZ UA UZ',
  prefecture: 'JP',
  county: 'AL EE HR HU IE LR LT NO RO SE TW',
  canton: 'CH',
  department: 'BJ BO CG CO GT HN HT NI PY SV UY',
  district: 'BN BS BT BW BZ CY LK LS LY PT SR',
  territory: '',
  nation: 'GB',
  governorate: 'EG IQ JO KW LB OM TN',
  municipality: 'ME TL',
};

/** Returns undefined if `countryIso2` has no regions. */
export function getCountryRegionType(
  countryIso2: string,
): RegionType | undefined {
  return REGION_TYPES.find(type =>
    COUNTRIES_BY_REGION_TYPE[type].split(' ').includes(countryIso2),
  );
}

/** Returns the type of a region that is unlike its country's others, from Natural Earth's `type_en`. */
export function getExceptionalRegionType(
  sourceType: string,
): RegionType | undefined {
  if (/(Federal|Capital|National) District/.test(sourceType)) {
    return 'district';
  }
  if (/Territory/.test(sourceType)) {
    return 'territory';
  }
  return /City$|^Municipality$/.test(sourceType) ? 'municipality' : undefined;
}
