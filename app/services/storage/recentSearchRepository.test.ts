import {createMemoryStore} from '../../../dev/testing/testFakes';
import {getRecentSearches, saveRecentSearches} from './recentSearchRepository';

test('returns the saved searches', async () => {
  const store = createMemoryStore();
  const searches = [{query: 'par', searchedAt: '2025-03-01T09:00:00.000Z'}];

  await saveRecentSearches(store, searches);

  expect(await getRecentSearches(store)).toEqual(searches);
});

test.each(['[{"query"', '{"query": "par"}', '[1]'])(
  'reads the malformed value %s as no searches',
  async value => {
    const store = createMemoryStore();
    await store.setItem('recentSearches', value);

    expect(await getRecentSearches(store)).toEqual([]);
  },
);
