import assert from 'node:assert/strict';
import { before, test } from 'node:test';
import { buildBundle, compileProgram, runProgram } from '../../benchmarks/hermes/vm';
import { createScenarioInput } from './input';
import { runScenarios, type ScenarioResults } from './scenarios';

let nodeResults: ScenarioResults;
let hermesResults: ScenarioResults;

before(async () => {
  const input = await createScenarioInput();
  nodeResults = JSON.parse(JSON.stringify(await runScenarios(input)));
  hermesResults = runProgram(compileProgram(buildBundle('.ci/hermes/scenarioProgram.ts'), input, 'scenarios'));
});

for (const name of ['rules', 'storage', 'backup', 'html', 'pdf', 'csv', 'excel'] as const) {
  test(`${name}: Hermes gives the same result as Node`, () => {
    assert.deepEqual(hermesResults[name], nodeResults[name]);
  });
}

test('Hermes loads the diary that it saved', () => {
  assert.equal(hermesResults.storage.state.status, 'ready');
});

test('Hermes refuses each invalid backup for its reason', () => {
  const expectedReasons = ['damaged', 'newerVersion', 'limitExceeded', 'invalidData', 'invalidData'];
  assert.deepEqual(hermesResults.backup.refusals, expectedReasons);
});

test('Hermes attaches every readable document, and names the problem of the others', () => {
  assert.deepEqual(hermesResults.attachments, {
    printed: null,
    objectStreams: null,
    ownerLockedRc4: null,
    ownerLockedAes128: null,
    ownerLockedAes256: null,
    userPassword: 'passwordProtected',
    truncated: 'damaged',
    jpeg: null,
    png: null,
  });
});
