const assert = require('node:assert/strict');
const { existsSync, mkdtempSync, readdirSync, rmSync } = require('node:fs');
const { tmpdir } = require('node:os');
const path = require('node:path');
const { test } = require('node:test');
const { listFiles, listLinkedLibraries, readText, runReactNativeCli } = require('./project');

const readPackage = (directory) => JSON.parse(readText(path.join(directory, 'package.json')));

/** `unlinkedNames` are the libraries that react-native.config.js excludes. */
const PLATFORMS = [
  {
    platform: 'android',
    unlinkedNames: ['@react-native-community/blur'],
    codegenPath: 'android/app/build/generated/source/codegen/jni',
  },
  { platform: 'ios', unlinkedNames: [], codegenPath: 'build/generated/ios/ReactCodegen' },
];

const nativeDependencyNames = Object.keys(readPackage('.').dependencies).filter(
  (name) => name !== 'react-native' && readdirSync(`node_modules/${name}`).some((file) => file.endsWith('.podspec')),
);

for (const { platform, unlinkedNames, codegenPath } of PLATFORMS) {
  const libraries = listLinkedLibraries(platform);

  test(`autolinking finds the native dependencies on ${platform}`, () => {
    const linkedNames = libraries.map(({ name }) => name);

    assert.deepEqual(
      nativeDependencyNames.filter((name) => !linkedNames.includes(name)),
      unlinkedNames,
    );
  });

  test(`codegen produces the specification of every library on ${platform}`, (context) => {
    const outputDirectory = mkdtempSync(path.join(tmpdir(), 'codegen-'));
    context.after(() => rmSync(outputDirectory, { recursive: true }));
    const specificationNames = libraries.flatMap(({ root }) => readPackage(root).codegenConfig?.name ?? []);

    runReactNativeCli('codegen', '--platform', platform, '--outputPath', outputDirectory);

    const isGenerated = (name) =>
      [name, `${name}.h`, `react/renderer/components/${name}`].some((file) =>
        existsSync(path.join(outputDirectory, codegenPath, file)),
      );
    assert.ok(specificationNames.length > 0);
    assert.deepEqual(
      specificationNames.filter((name) => !isGenerated(name)),
      [],
    );
  });
}

test('every patch is for the installed version of its library', () => {
  for (const patchPath of listFiles('patches', /\.patch$/)) {
    const nameParts = path.basename(patchPath, '.patch').split('+');
    const patchedVersion = nameParts.pop();
    assert.equal(readPackage(path.join('node_modules', ...nameParts)).version, patchedVersion, patchPath);
  }
});

test('html-to-pdf logs neither its options nor the HTML', () => {
  const sources = listFiles('node_modules/react-native-html-to-pdf/android/src', /\.kt$/).map(readText);

  assert.equal(sources.join('\n').match(/Log\.\w\(.*\$\{?(options|\w*html).*/i)?.[0], undefined);
});
