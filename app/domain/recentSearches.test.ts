import {addRecentSearch} from './recentSearches';

function addQueries(queries) {
  return queries
    .reduce(
      (searches, query) =>
        addRecentSearch(searches, {query, searchedAt: '2025-03-01T09:00:00Z'}),
      [],
    )
    .map(search => search.query);
}

test('moves a repeated query to the top, ignoring case and accents', () => {
  expect(addQueries(['sao', 'kyoto', 'São'])).toEqual(['São', 'kyoto']);
});

test('keeps the ten newest queries', () => {
  const queries = Array.from({length: 11}, (_, index) => `city ${index}`);

  expect(addQueries(queries)).toEqual(queries.slice(1).reverse());
});

test.each(['p', ' p ', '🗼', ''])('does not add "%s"', query => {
  expect(addQueries([query])).toEqual([]);
});

test('trims a query', () => {
  expect(addQueries([' 東京 '])).toEqual(['東京']);
});
