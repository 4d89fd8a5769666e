const assert = require('node:assert/strict');
const { existsSync, readFileSync } = require('node:fs');
const path = require('node:path');
const { test } = require('node:test');
const { strFromU8, unzipSync } = require('fflate');
const { listFiles, listLinkedLibraries, parseXml, readText } = require('./project');

const SOURCE_DIRECTORY = 'android/app/src';
const RESOURCE_DIRECTORY = `${SOURCE_DIRECTORY}/main/res`;
const xmlPaths = listFiles(SOURCE_DIRECTORY, /\.xml$/);
const libraryDirectories = listLinkedLibraries('android').map(({ platforms }) => platforms.android.sourceDir);

function readManifest(sourceSet) {
  return readText(`${SOURCE_DIRECTORY}/${sourceSet}/AndroidManifest.xml`);
}

/** Covers source manifests and the AAR files inside npm packages. Maven dependencies are not available here. */
function readLibraryManifests() {
  return libraryDirectories.flatMap((directory) => [
    ...listFiles(`${directory}/src/main`, /AndroidManifest\w*\.xml$/).map(readText),
    ...listFiles(directory, /\/libs\/.*\.aar$/).map((aar) =>
      strFromU8(unzipSync(readFileSync(aar))['AndroidManifest.xml']),
    ),
  ]);
}

/** Returns the permissions that remain when `manifests` are merged. */
function mergePermissions(manifests) {
  const elements = manifests.flatMap((xml) => [...parseXml(xml).getElementsByTagName('uses-permission')]);
  const getName = (element) => element.getAttribute('android:name').replace('android.permission.', '');
  const removedNames = elements.filter((element) => element.getAttribute('tools:node') === 'remove').map(getName);
  return [...new Set(elements.map(getName))].filter((name) => !removedNames.includes(name)).sort();
}

/** Returns each resource as `type/name`. */
function listResources() {
  return listFiles(RESOURCE_DIRECTORY, /\.\w+$/).flatMap((filePath) => {
    const type = path.basename(path.dirname(filePath)).split('-')[0];
    if (type !== 'values') {
      return `${type}/${path.parse(filePath).name}`;
    }
    const { children } = parseXml(readText(filePath)).documentElement;
    return [...children].map((element) => `${element.tagName}/${element.getAttribute('name')}`);
  });
}

test('every XML file is well formed', () => {
  for (const xmlPath of xmlPaths) {
    assert.doesNotThrow(() => parseXml(readText(xmlPath)), xmlPath);
  }
});

test('every resource reference resolves', () => {
  const resources = listResources();
  const references = xmlPaths.flatMap((xmlPath) =>
    [...readText(xmlPath).matchAll(/[">]@(\w+\/\w+)/g)].map((match) => match[1]),
  );
  // AppCompat supplies the resources named abc_*.
  const unresolved = references.filter((reference) => !resources.includes(reference) && !reference.includes('/abc_'));

  assert.deepEqual(unresolved, []);
});

test('the notification icon that reminders name exists', () => {
  const [, iconName] = readText('src/services/native/reminders.ts').match(/smallIcon: '(\w+)'/);

  assert.ok(listResources().includes(`drawable/${iconName}`));
});

test('every class that the manifest names exists', () => {
  const classNames = [...readManifest('main').matchAll(/android:name="\.(\w+)"/g)].map((match) => match[1]);

  assert.deepEqual(
    classNames.filter((name) => existsSync(`${SOURCE_DIRECTORY}/main/java/app/semestra/diary/${name}.kt`)),
    ['MainApplication', 'MainActivity'],
  );
});

test('the release has only the permissions for reminders and haptics', () => {
  const permissions = mergePermissions([readManifest('release'), readManifest('main'), ...readLibraryManifests()]);

  assert.deepEqual(permissions, ['POST_NOTIFICATIONS', 'RECEIVE_BOOT_COMPLETED', 'VIBRATE', 'WAKE_LOCK']);
});

test('a debug build can reach Metro', () => {
  assert.ok(mergePermissions([readManifest('debug'), readManifest('main')]).includes('INTERNET'));
});

test('every set of backup rules includes the AsyncStorage database and its write-ahead log', () => {
  const supplierPath = listFiles(
    'node_modules/@react-native-async-storage/async-storage/android/src',
    /LegacyStorageSupplier\.kt$/,
  )[0];
  const [, databaseName] = readText(supplierPath).match(/DATABASE_NAME = "(\w+)"/);
  const ruleSets = xmlPaths.flatMap((xmlPath) =>
    ['full-backup-content', 'cloud-backup', 'device-transfer'].flatMap((tagName) => [
      ...parseXml(readText(xmlPath)).getElementsByTagName(tagName),
    ]),
  );

  assert.equal(ruleSets.length, 4);
  for (const ruleSet of ruleSets) {
    const databaseRules = [...ruleSet.getElementsByTagName('include')].filter(
      (rule) => rule.getAttribute('domain') === 'database',
    );
    assert.deepEqual(
      databaseRules.map((rule) => rule.getAttribute('path')),
      [databaseName, `${databaseName}-wal`],
    );
  }
});

test('the release and debug entry points exist', () => {
  const [, releaseEntry] = readText('android/app/build.gradle').match(/entryFile = file\("(.+)"\)/);
  const application = readText(`${SOURCE_DIRECTORY}/main/java/app/semestra/diary/MainApplication.kt`);
  const [, debugModule] = application.match(/jsMainModulePath = "(.+)"/);

  assert.deepEqual([path.join('android/app', releaseEntry), `${debugModule}.js`].filter(existsSync), [
    'index.js',
    'dev/index.js',
  ]);
});
