import {createItemIndex, searchItems} from './itemSearch';

const INDEX = createItemIndex(
  [
    {title: 'Inca Trail', countryIso2s: ['PE']},
    {title: 'Été à Périgueux', countryIso2s: ['FR']},
  ],
  item => item.title,
);

function searchTitles(query, countryIso2s = []) {
  return searchItems(INDEX, query, new Set(countryIso2s)).map(
    item => item.title,
  );
}

test('matches the start of a later word, ignoring accents', () => {
  expect(searchTitles('peri')).toEqual(['Été à Périgueux']);
});

test('does not match inside a word', () => {
  expect(searchTitles('rail')).toEqual([]);
});

test('lists title matches before country matches', () => {
  expect(searchTitles('per', ['PE'])).toEqual([
    'Été à Périgueux',
    'Inca Trail',
  ]);
});
