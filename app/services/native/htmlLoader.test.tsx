import {readFileSync} from 'node:fs';
import {fileURLToPath} from 'node:url';
import {runInNewContext} from 'node:vm';

import {CachesDirectoryPath} from '../../../dev/testing/nativeLibraries/reactNativeFs';
import {writeHtmlLoader} from './htmlLoader';

jest.mock('@dr.pogodin/react-native-fs', () =>
  require('../../../dev/testing/nativeLibraries/reactNativeFs'),
);

const DIRECTORY = `${CachesDirectoryPath}/loader`;

function runLoader({html, baseURL}) {
  const [, scriptName] = html.match(/<script src="(.+?)">/);
  let writtenHtml = '';
  runInNewContext(readFileSync(fileURLToPath(baseURL + scriptName), 'utf8'), {
    document: {write: chunk => (writtenHtml += chunk)},
  });
  return writtenHtml;
}

test('the loader writes quotes, backslashes and line breaks unchanged', async () => {
  const html = '<p title="\\">\n\u2028");</script>';

  expect(runLoader(await writeHtmlLoader(html, DIRECTORY))).toBe(html);
});

test('the loader joins a surrogate pair that spans two chunks', async () => {
  const html = `a${'🌍'.repeat(300_000)}`;

  expect(runLoader(await writeHtmlLoader(html, DIRECTORY)) === html).toBe(true);
});

test('the loader replaces the script of an interrupted export', async () => {
  await writeHtmlLoader('<p>Peru</p>', DIRECTORY);

  const source = await writeHtmlLoader('<p>Japan</p>', DIRECTORY);

  expect(runLoader(source)).toBe('<p>Japan</p>');
});
