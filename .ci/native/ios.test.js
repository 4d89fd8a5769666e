const assert = require('node:assert/strict');
const { existsSync, readdirSync } = require('node:fs');
const path = require('node:path');
const { test } = require('node:test');
const plist = require('plist');
const xcode = require('xcode');
const { listFiles, listLinkedLibraries, parseXml, readText } = require('./project');

const { objects, rootObject } = xcode.project('ios/Semestra.xcodeproj/project.pbxproj').parseSync().hash.project;
const objectsById = Object.assign({}, ...Object.values(objects));
const infoPlist = plist.parse(readText('ios/Semestra/Info.plist'));
const libraries = listLinkedLibraries('ios');

const unquote = (value = '') => String(value).replaceAll('"', '');
const listObjects = (isa) => Object.values(objectsById).filter((object) => object.isa === isa);

/** Returns the paths of the files under a group. `pod install` generates the files of the Pods group. */
function listGroupFiles(id, parentDirectory) {
  const object = objectsById[id];
  const objectPath = path.join(parentDirectory, unquote(object.path));
  if (object.path === 'Pods' || object.sourceTree === 'BUILT_PRODUCTS_DIR') {
    return [];
  }
  return object.children?.flatMap(({ value }) => listGroupFiles(value, objectPath)) ?? [objectPath];
}

function listBuildPhaseFileNames(isa) {
  const fileReferences = listObjects(isa)[0].files.map(({ value }) => objectsById[objectsById[value].fileRef]);
  return fileReferences.map((reference) => unquote(reference.name ?? reference.path));
}

function listBuildSettingValues(name) {
  return listObjects('XCBuildConfiguration')
    .flatMap(({ buildSettings }) => buildSettings[name] ?? [])
    .map(unquote);
}

/** Reads a literal version or a variable of the podspec. Without a literal, the version is React Native's minimum. */
function readMinimumIosVersion(podspecPath) {
  const podspec = readText(podspecPath);
  const [, expression] = podspec.match(/(?::ios\s*(?:=>|,)|\bios:|ios\.deployment_target\s*=)\s*(['"][\d.]+|\w+)/);
  const definition =
    expression === 'min_ios_version_supported'
      ? readText('node_modules/react-native/scripts/cocoapods/helpers.rb').match(
          /min_ios_version_supported\s+return (.+)/,
        )[1]
      : (podspec.match(new RegExp(`^${expression}\\s*=(.+)`, 'm'))?.[1] ?? expression);
  return definition.match(/\d+(\.\d+)*/)[0];
}

test('every XML file is well formed', () => {
  const xmlPaths = ['ios/Semestra', 'ios/Semestra.xcodeproj'].flatMap((directory) =>
    listFiles(directory, /\.(plist|xcprivacy|xcscheme)$/),
  );

  for (const xmlPath of xmlPaths) {
    assert.doesNotThrow(() => parseXml(readText(xmlPath)), xmlPath);
  }
});

test('every object identifier in the project and the scheme is defined', () => {
  const identifiers = listFiles('ios/Semestra.xcodeproj', /\.(pbxproj|xcscheme)$/).flatMap((file) =>
    readText(file).match(/\b[0-9A-F]{24}\b/g),
  );

  assert.deepEqual(
    identifiers.filter((id) => !objectsById[id]),
    [],
  );
});

test('every file of the project exists', () => {
  const filePaths = listGroupFiles(objectsById[rootObject].mainGroup, 'ios');

  assert.deepEqual(
    filePaths.filter((filePath) => !existsSync(filePath)),
    [],
  );
});

test('every Swift file is compiled', () => {
  const swiftFileNames = readdirSync('ios/Semestra').filter((name) => name.endsWith('.swift'));

  assert.deepEqual(listBuildPhaseFileNames('PBXSourcesBuildPhase').sort(), swiftFileNames.sort());
});

test('every image that an asset catalog names exists', () => {
  const imagePaths = listFiles('ios/Semestra/Images.xcassets', /Contents\.json$/).flatMap((contentsPath) =>
    (JSON.parse(readText(contentsPath)).images ?? []).map(({ filename }) =>
      path.join(path.dirname(contentsPath), filename),
    ),
  );

  assert.deepEqual(
    imagePaths.filter((imagePath) => !existsSync(imagePath)),
    [],
  );
});

test('the colour and image of the launch screen exist', () => {
  const { UIColorName, UIImageName } = infoPlist.UILaunchScreen;

  assert.ok(existsSync(`ios/Semestra/Images.xcassets/${UIColorName}.colorset`));
  assert.ok(existsSync(`ios/Semestra/Images.xcassets/${UIImageName}.imageset`));
});

test('every font is both bundled and registered', () => {
  const isFont = (name) => name.endsWith('.ttf');
  const appFonts = readdirSync('assets/fonts').filter(isFont).sort();
  // The library's podspec bundles these.
  const iconFonts = readdirSync('node_modules/@react-native-vector-icons/material-design-icons/fonts');

  assert.deepEqual(listBuildPhaseFileNames('PBXResourcesBuildPhase').filter(isFont).sort(), appFonts);
  assert.deepEqual([...infoPlist.UIAppFonts].sort(), [...appFonts, ...iconFonts].sort());
});

test('every permission text exists in every language', () => {
  const expectedKeys = Object.keys(infoPlist).filter((key) => key.endsWith('UsageDescription'));

  assert.deepEqual(infoPlist.CFBundleLocalizations, ['en', 'de']);
  for (const language of infoPlist.CFBundleLocalizations) {
    const lines = readText(`ios/Semestra/${language}.lproj/InfoPlist.strings`).trim().split('\n');
    assert.deepEqual(
      lines.map((line) => line.match(/^"(\w+)" = "[^"]+";$/)?.[1]),
      expectedKeys,
      language,
    );
  }
});

test('the device backup includes AsyncStorage', () => {
  assert.equal(infoPlist.RCTAsyncStorageExcludeFromBackup, false);
});

test('the Podfile and every build configuration have the same deployment target', () => {
  const [, podfileTarget] = readText('ios/Podfile').match(/platform :ios, '(.+)'/);

  assert.deepEqual([...new Set(listBuildSettingValues('IPHONEOS_DEPLOYMENT_TARGET'))], [podfileTarget]);
});

test('the deployment target satisfies every podspec', () => {
  const [target] = listBuildSettingValues('IPHONEOS_DEPLOYMENT_TARGET');
  const exceedsTarget = ({ platforms }) =>
    readMinimumIosVersion(platforms.ios.podspecPath).localeCompare(target, 'en', { numeric: true }) > 0;

  assert.deepEqual(
    libraries.filter(exceedsTarget).map(({ name }) => name),
    [],
  );
});

test('the debug and release entry points exist', () => {
  assert.deepEqual(listBuildSettingValues('ENTRY_FILE').filter(existsSync), ['dev/index.js', 'index.js']);
});
