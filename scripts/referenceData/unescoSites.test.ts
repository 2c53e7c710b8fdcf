import fixtureSites from '../../dev/fixtures/unescoSites.json';
import {parseUnescoSites} from './unescoSites';

function parseSite(fields) {
  return parseUnescoSites(JSON.stringify([{...fixtureSites[0], ...fields}]))[0];
}

test('removes HTML tags from a name', () => {
  expect(
    parseSite({name_en: 'The <i>Trulli</i><br/>of Alberobello '}).names.en,
  ).toBe('The Trulli of Alberobello');
});

test('treats an empty translation as missing', () => {
  expect(parseSite({name_es: ' '}).names.es).toBeNull();
});

test('names the field that changed shape', () => {
  expect(() => parseSite({iso_codes: 'FR, ES'})).toThrow(
    'unexpected shape at 0.iso_codes',
  );
});
