import assert from 'node:assert/strict';
import {existsSync} from 'node:fs';
import path from 'node:path';

import plist from '@expo/plist';
import {XML} from 'expo/config-plugins';
import sharp from 'sharp';
import {project, type ProjectObject, type ProjectSections} from 'xcode';

import {version} from '../../package.json';
import {
  APPLICATION_ID,
  type Checks,
  ICON_FONT_PATH,
  listFontPaths,
  NATIVE_LANGUAGE_TAGS,
  readText,
  REFERENCE_DATABASE_PATH,
} from './projectFiles';

const APP_DIRECTORY = 'ios/Farflung';
const PRIVACY_MANIFEST_PATH = `${APP_DIRECTORY}/PrivacyInfo.xcprivacy`;

const USAGE_DESCRIPTION_KEYS = [
  // Never shown. react-native-image-picker links camera APIs, so App Store Connect requires it.
  'NSCameraUsageDescription',
  'NSPhotoLibraryAddUsageDescription',
  'NSPhotoLibraryUsageDescription',
];

function readInfoPlist(): ReturnType<typeof plist.parse> {
  return plist.parse(readText(`${APP_DIRECTORY}/Info.plist`));
}

function readProjectSections(): ProjectSections {
  return project('ios/Farflung.xcodeproj/project.pbxproj').parseSync().hash
    .project.objects;
}

function listObjects(sections: ProjectSections, isa: string): ProjectObject[] {
  return Object.values(sections[isa]).filter(
    entry => typeof entry !== 'string',
  );
}

function getObject(sections: ProjectSections, id: string): ProjectObject {
  const object = Object.values(sections).find(section => id in section)?.[id];
  assert(typeof object === 'object', `project.pbxproj has no object ${id}`);
  return object;
}

function removeQuotes(value: string = ''): string {
  return value.replaceAll('"', '');
}

/** Returns the files of the Copy Bundle Resources phase, relative to the project root. */
function listResourcePaths(): string[] {
  const sections = readProjectSections();
  const [{files = []}] = listObjects(sections, 'PBXResourcesBuildPhase');
  return files
    .map(({value}) => getObject(sections, value).fileRef ?? value)
    .map(id => getObject(sections, id))
    .flatMap(
      file =>
        file.children?.map(({value}) => getObject(sections, value)) ?? file,
    )
    .map(file => path.posix.join('ios', removeQuotes(file.path)));
}

function assertBundled(filePath: string): void {
  assert(
    listResourcePaths().includes(path.posix.normalize(filePath)),
    `${filePath} is not in Copy Bundle Resources`,
  );
}

export const iosProjectChecks: Checks = {
  'The Xcode project parses and its resources exist': () => {
    assert.deepEqual(
      listResourcePaths().filter(filePath => !existsSync(filePath)),
      [],
    );
  },

  "iOS has its own id and name, and package.json's version": () => {
    const targetSettings = listObjects(
      readProjectSections(),
      'XCBuildConfiguration',
    ).flatMap(({buildSettings}) =>
      buildSettings?.PRODUCT_BUNDLE_IDENTIFIER ? [buildSettings] : [],
    );
    assert.equal(targetSettings.length, 2);
    for (const settings of targetSettings) {
      assert.equal(
        removeQuotes(settings.PRODUCT_BUNDLE_IDENTIFIER),
        APPLICATION_ID,
      );
      assert.equal(settings.MARKETING_VERSION, version);
    }
    assert.equal(readInfoPlist().CFBundleDisplayName, 'Farflung');
  },

  'The iOS icon is 1024 pixels wide and opaque': async () => {
    const {width, height, hasAlpha} = await sharp(
      `${APP_DIRECTORY}/Images.xcassets/AppIcon.appiconset/AppIcon.png`,
    ).metadata();
    assert.deepEqual([width, height, hasAlpha], [1024, 1024, false]);
  },

  'iOS bundles its launch screen': async () => {
    const storyboardPath = `${APP_DIRECTORY}/${readInfoPlist().UILaunchStoryboardName}.storyboard`;
    assertBundled(storyboardPath);
    await XML.parseXMLAsync(readText(storyboardPath));
  },

  'iOS bundles the fonts and the reference database': () => {
    [...listFontPaths(), REFERENCE_DATABASE_PATH].forEach(assertBundled);
    // The icon library's pod bundles its own font.
    assert.deepEqual(
      [...readInfoPlist().UIAppFonts].sort(),
      [...listFontPaths(), ICON_FONT_PATH]
        .map(fontPath => path.basename(fontPath))
        .sort(),
    );
  },

  'iOS has usage texts for photos only': () => {
    assert.deepEqual(
      Object.keys(readInfoPlist())
        .filter(key => key.endsWith('UsageDescription'))
        .sort(),
      USAGE_DESCRIPTION_KEYS,
    );
  },

  'iOS declares every language and localizes each usage text': () => {
    assert.deepEqual(
      readInfoPlist().CFBundleLocalizations,
      NATIVE_LANGUAGE_TAGS,
    );
    for (const languageTag of NATIVE_LANGUAGE_TAGS) {
      const stringsPath = `${APP_DIRECTORY}/${languageTag}.lproj/InfoPlist.strings`;
      assertBundled(stringsPath);
      for (const key of USAGE_DESCRIPTION_KEYS) {
        assert.match(
          readText(stringsPath),
          new RegExp(`^"${key}" = ".+";$`, 'm'),
        );
      }
    }
  },

  'iOS is portrait': () => {
    assert.deepEqual(readInfoPlist().UISupportedInterfaceOrientations, [
      'UIInterfaceOrientationPortrait',
    ]);
  },

  'iOS allows no cleartext traffic in a release': () => {
    assert.deepEqual(
      {...readInfoPlist().NSAppTransportSecurity},
      {NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: false},
    );
  },

  'iOS bundles a privacy manifest that declares no tracking': () => {
    assertBundled(PRIVACY_MANIFEST_PATH);
    const manifest = plist.parse(readText(PRIVACY_MANIFEST_PATH));
    assert.equal(manifest.NSPrivacyTracking, false);
    assert.notEqual(manifest.NSPrivacyAccessedAPITypes.length, 0);
  },

  'iOS validates a release': () => {
    const sections = readProjectSections();
    const [{buildPhases = []}] = listObjects(sections, 'PBXNativeTarget');
    assert(
      buildPhases.some(({value}) =>
        getObject(sections, value).shellScript?.includes('checkReleaseInputs'),
      ),
      'No build phase runs checkReleaseInputs.ts',
    );
  },
};
