import {selectSiteCountry} from './unescoSites';

test.each([
  ['been', 'ZW'],
  ['want', 'ZM'],
])(
  'selectSiteCountry with the second country marked %s returns %s',
  (status, expectedIso2) => {
    const site = {countryIso2s: ['ZM', 'ZW']};

    expect(selectSiteCountry(site, new Map([['ZW', {status}]]))).toBe(
      expectedIso2,
    );
  },
);
