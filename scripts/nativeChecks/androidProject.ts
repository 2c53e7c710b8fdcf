import assert from 'node:assert/strict';

import {AndroidConfig, XML} from 'expo/config-plugins';

import {listAndroidLibraryDirectories} from './nativeModules';
import {
  APPLICATION_ID,
  type Checks,
  listFilePaths,
  NATIVE_LANGUAGE_TAGS,
  readText,
} from './projectFiles';

const MAIN_DIRECTORY = 'android/app/src/main';
const GRADLE_PATH = 'android/app/build.gradle';

const EXPECTED_PERMISSIONS = [
  'android.permission.ACCESS_NETWORK_STATE',
  'android.permission.INTERNET',
  'android.permission.VIBRATE',
  'com.android.vending.BILLING',
];

const {readAndroidManifestAsync, getMainActivityOrThrow} =
  AndroidConfig.Manifest;

function readAppManifest(): Promise<AndroidConfig.Manifest.AndroidManifest> {
  return readAndroidManifestAsync(`${MAIN_DIRECTORY}/AndroidManifest.xml`);
}

async function getApplicationAttribute(
  name: string,
): Promise<string | undefined> {
  return (await readAppManifest()).manifest.application?.[0].$[name];
}

function readResource(resourcePath: string): string {
  return readText(`${MAIN_DIRECTORY}/res/${resourcePath}`);
}

/** Merges the manifests that are in this checkout. Those of Maven dependencies are not. */
async function getMergedPermissions(): Promise<string[]> {
  const libraryManifestPaths = (await listAndroidLibraryDirectories())
    .flatMap(directory => listFilePaths(`${directory}/src/main`))
    .filter(filePath => /AndroidManifest\w*\.xml$/.test(filePath));
  const manifests = await Promise.all([
    readAppManifest(),
    ...libraryManifestPaths.map(readAndroidManifestAsync),
  ]);
  const permissions = manifests
    .flatMap(({manifest}) => manifest['uses-permission'] ?? [])
    .map(element => element.$);
  const names = new Set(permissions.map(entry => entry['android:name']));
  permissions
    .filter(entry => entry['tools:node'] === 'remove')
    .forEach(entry => names.delete(entry['android:name']));
  return [...names].sort();
}

export const androidProjectChecks: Checks = {
  'Android XML files parse': async () => {
    for (const filePath of listFilePaths('android/app/src')) {
      if (filePath.endsWith('.xml')) {
        await XML.parseXMLAsync(readText(filePath));
      }
    }
  },

  'Android resource references resolve': () => {
    const filePaths = listFilePaths(MAIN_DIRECTORY);
    const xml = filePaths
      .filter(filePath => filePath.endsWith('.xml'))
      .map(readText)
      .join('\n');
    for (const [reference, type, name] of xml.matchAll(/"?@(\w+)\/(\w+)/g)) {
      const filePattern = new RegExp(`res.${type}[\\w-]*.${name}\\.`);
      const isDefined =
        xml.includes(`<${type} name="${name}"`) ||
        filePaths.some(filePath => filePattern.test(filePath));
      // Resources that start with abc_ belong to AppCompat.
      assert(isDefined || name.startsWith('abc_'), `${reference} is undefined`);
    }
  },

  'Android has its own id, name and adaptive icon': () => {
    assert(readText(GRADLE_PATH).includes(`applicationId "${APPLICATION_ID}"`));
    assert.match(readResource('values/strings.xml'), /"app_name">Farflung</);
    assert.match(
      readResource('mipmap-anydpi-v26/ic_launcher.xml'),
      /<background.*<foreground.*<monochrome/s,
    );
  },

  'Android requests only the permissions it uses': async () => {
    assert.deepEqual(await getMergedPermissions(), EXPECTED_PERMISSIONS);
  },

  'Android is portrait, edge to edge and supports right to left': async () => {
    const activity = getMainActivityOrThrow(await readAppManifest());
    assert.equal(activity.$['android:screenOrientation'], 'portrait');
    assert.equal(await getApplicationAttribute('android:supportsRtl'), 'true');
    assert.match(
      readText('android/gradle.properties'),
      /^edgeToEdgeEnabled=true$/m,
    );
  },

  'Android declares every language': () => {
    const matches = readResource('xml/locales_config.xml').matchAll(
      /android:name="(.+?)"/g,
    );
    assert.deepEqual(
      Array.from(matches, match => match[1]),
      NATIVE_LANGUAGE_TAGS,
    );
  },

  'Android allows no cleartext traffic in a release': async () => {
    assert.equal(
      await getApplicationAttribute('android:usesCleartextTraffic'),
      'false',
    );
  },

  'Android excludes all data from cloud backup': async () => {
    assert.equal(
      await getApplicationAttribute('android:dataExtractionRules'),
      '@xml/data_extraction_rules',
    );
    const [cloudRules] = readResource('xml/data_extraction_rules.xml').split(
      '</cloud-backup>',
    );
    for (const domain of ['root', 'file', 'database', 'sharedpref']) {
      assert(cloudRules.includes(`<exclude domain="${domain}" path="." />`));
    }
    assert.doesNotMatch(
      readResource('xml-v28/backup_rules.xml'),
      /<include(?![^>]*requireFlags="deviceToDeviceTransfer")/,
    );
  },

  'Android bundles the fonts and the reference database': () => {
    const gradleScript = readText(GRADLE_PATH);
    assert.match(gradleScript, /"assets\/generated\/reference\.sqlite"/);
    assert.match(gradleScript, /"assets\/fonts"/);
    assert.match(gradleScript, /dependsOn copyBundledAssets/);
  },

  'Android validates a release and never signs it with the debug key': () => {
    const gradleScript = readText(GRADLE_PATH);
    assert.match(gradleScript, /dependsOn checkReleaseInputs/);
    assert.match(gradleScript, /signingConfig signingConfigs\.release/);
    assert.doesNotMatch(gradleScript, /signingConfigs\.debug|debug\.keystore/);
  },

  "The share sheet's file provider covers the cache directory": () => {
    assert.match(
      readText(
        'node_modules/react-native-share/android/src/main/res/xml/share_download_paths.xml',
      ),
      /<cache-path [^>]*path="\/"/,
    );
  },
};
