// npm run screenshots -- [filter] [--variants dark,narrow] [--tall] [--workers 1]
import { spawnSync } from 'node:child_process';
import { parseArgs } from 'node:util';
import { VARIANTS } from './variants';

const VARIANT_NAMES = Object.keys(VARIANTS);

const { values, positionals } = parseArgs({
  allowPositionals: true,
  options: {
    variants: { type: 'string', default: VARIANT_NAMES.join(',') },
    tall: { type: 'boolean', default: false },
    workers: { type: 'string', default: '2' },
  },
});

const variantNames = values.variants.split(',');
const unknownName = variantNames.find((name) => !VARIANT_NAMES.includes(name));
if (unknownName !== undefined) {
  throw new Error(`Unknown variant "${unknownName}". --variants accepts ${VARIANT_NAMES.join(', ')}.`);
}

// A test's title is `<feature>-<scene> [<variant>]`.
const titlePattern = `(${positionals.join('|')})[^/]*\\[(${variantNames.join('|')})\\]`;

const { status } = spawnSync(
  process.execPath,
  [
    require.resolve('@playwright/test/cli'),
    'test',
    '--project=screenshots',
    `--workers=${values.workers}`,
    `--grep=${titlePattern}`,
  ],
  { stdio: 'inherit', env: { ...process.env, SCREENSHOT_TALL: String(values.tall) } },
);
process.exitCode = status ?? 1;
