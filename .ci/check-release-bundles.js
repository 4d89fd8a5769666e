// Builds the release bundle of each platform, compiles it with hermesc, and fails when it contains a module of dev/.
const { execFileSync } = require('node:child_process');
const { mkdirSync, readFileSync } = require('node:fs');
const path = require('node:path');

const PROJECT_DIRECTORY = path.dirname(__dirname);
const OUTPUT_DIRECTORY = path.join(PROJECT_DIRECTORY, 'build/release');
const HERMESC_DIRECTORY = path.join(PROJECT_DIRECTORY, 'node_modules/hermes-compiler/hermesc');
const HERMESC_PATH = path.join(HERMESC_DIRECTORY, process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin', 'hermesc');

function runCommand(command, commandArguments) {
  execFileSync(command, commandArguments, { cwd: PROJECT_DIRECTORY, stdio: 'inherit' });
}

function checkBundle(platform) {
  const bundlePath = path.join(OUTPUT_DIRECTORY, `${platform}.jsbundle`);
  const sourceMapPath = `${bundlePath}.map`;
  runCommand('npx', [
    'react-native',
    'bundle',
    `--platform=${platform}`,
    '--entry-file=index.js',
    '--dev=false',
    '--minify=false',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${sourceMapPath}`,
  ]);

  const { sources } = JSON.parse(readFileSync(sourceMapPath, 'utf8'));
  const modulePaths = sources.map((source) => path.relative(PROJECT_DIRECTORY, source));
  if (!modulePaths.includes('App.tsx')) {
    throw new Error(`The ${platform} source map does not list App.tsx, so its paths cannot be checked`);
  }
  const developmentModules = modulePaths.filter((modulePath) => modulePath.startsWith('dev/'));
  if (developmentModules.length > 0) {
    throw new Error(`The ${platform} release bundle contains ${developmentModules.join(', ')}`);
  }

  runCommand(HERMESC_PATH, ['-O', '-w', '-emit-binary', `-out=${bundlePath}.hbc`, bundlePath]);
  console.log(`${platform}: ${modulePaths.length} modules compiled to Hermes bytecode, none from dev/`);
}

mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
['ios', 'android'].forEach(checkBundle);
