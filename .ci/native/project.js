// Readers for the native projects. Paths are relative to the repository root, where .ci/check-native runs.
const { execFileSync } = require('node:child_process');
const { readdirSync, readFileSync } = require('node:fs');
const path = require('node:path');
const { DOMParser, onWarningStopParsing } = require('@xmldom/xmldom');

function readText(filePath) {
  return readFileSync(filePath, 'utf8');
}

/** Returns the paths under `directory`, at any depth, that match `pattern`. */
function listFiles(directory, pattern) {
  return readdirSync(directory, { recursive: true })
    .map((relativePath) => path.join(directory, relativePath))
    .filter((filePath) => pattern.test(filePath));
}

/** Throws for malformed `xml`. */
function parseXml(xml) {
  return new DOMParser({ onError: onWarningStopParsing }).parseFromString(xml, 'text/xml');
}

function runReactNativeCli(...cliArguments) {
  return execFileSync('npx', ['react-native', ...cliArguments], { encoding: 'utf8' });
}

/** Returns the libraries that autolinking finds for `platform`. */
function listLinkedLibraries(platform) {
  return Object.values(JSON.parse(runReactNativeCli('config')).dependencies).filter(
    ({ platforms }) => platforms[platform],
  );
}

module.exports = { listFiles, listLinkedLibraries, parseXml, readText, runReactNativeCli };
