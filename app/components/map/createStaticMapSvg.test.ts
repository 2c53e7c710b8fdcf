import {THEMES} from '../../styles/themes';
import {createStaticMapSvg} from './createStaticMapSvg';

const BEEN_FILL = 'fill="#FF7F50"';

function createSvg(iso2s, overrides = {}) {
  return createStaticMapSvg({
    frame: {kind: 'places', countryIso2s: iso2s},
    width: 400,
    height: 240,
    countryStatuses: new Map(iso2s.map(iso2 => [iso2, {status: 'been'}])),
    colors: THEMES.coral.colors,
    showDisputed: true,
    ...overrides,
  });
}

test('a marked country is filled with the colour of its status', () => {
  expect(createSvg(['ES'])).toContain(BEEN_FILL);
});

test('a marked country that is too small to see is a dot', () => {
  expect(createSvg(['VA'])).toMatch(/d="M\d+ \d+a[^"]*" fill="#FF7F50"/);
});

test('a marked disputed territory has no colour while it is hidden', () => {
  expect(createSvg(['XK'], {showDisputed: false})).not.toContain(BEEN_FILL);
});

test('a frame across the antimeridian draws the land on its far side', () => {
  const frame = {kind: 'places', countryIso2s: ['FJ', 'WS']};

  expect(createSvg(['WS'], {frame})).toContain(BEEN_FILL);
});

test('a frame without a known place shows the world', () => {
  expect(createSvg(['ZZ'])).toBe(createSvg(['ZZ'], {frame: {kind: 'world'}}));
});

test('a map of one country is under 20 KB', () => {
  expect(createSvg(['ES']).length).toBeLessThan(20_000);
});
