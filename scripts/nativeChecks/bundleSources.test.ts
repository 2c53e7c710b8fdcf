import {findDevelopmentSources, findNetworkSources} from './bundleSources';

test.each([
  'dev/fakes/fakeBilling.ts',
  'server/main.ts',
  'node_modules/react-native-web/dist/index.js',
  'node_modules/expo-image/src/ExpoImage.web.tsx',
])('findDevelopmentSources reports %s', path => {
  expect(findDevelopmentSources([{path, content: ''}])).toEqual([path]);
});

test('findDevelopmentSources accepts app source', () => {
  expect(
    findDevelopmentSources([
      {path: 'app/services/native/device.ts', content: ''},
    ]),
  ).toEqual([]);
});

test.each([
  ['app/a.ts', 'await fetch(url);'],
  ['app/a.ts', "import axios from 'axios';"],
  ['app/a.ts', "import NetInfo from '@react-native-community/netinfo';"],
  ['app/a.tsx', "<Image source={{uri: 'https://example.com/a.png'}} />"],
  ['node_modules/unreviewed/index.js', 'new XMLHttpRequest()'],
])('findNetworkSources reports %s with %s', (path, content) => {
  expect(findNetworkSources([{path, content}])).toEqual([path]);
});

test.each([
  ['app/services/api/httpClient.ts', "import axios from 'axios';"],
  ['app/a.ts', "import type {AxiosInstance} from 'axios';"],
  ['app/a.ts', 'await query.refetch();'],
  ['node_modules/axios/lib/adapters/xhr.js', 'new XMLHttpRequest()'],
])('findNetworkSources accepts %s with %s', (path, content) => {
  expect(findNetworkSources([{path, content}])).toEqual([]);
});
