import { readdirSync } from 'node:fs';
import path from 'node:path';
import type { Page } from '@playwright/test';
import { createI18n, type Translate } from '../../src/i18n';
import type { AppDriver, OpenOptions } from './AppDriver';
import type { Variant } from './variants';

export interface SceneContext {
  page: Page;
  app: AppDriver;
  /** Translates into the variant's language, so that the steps find a control in either language. */
  t: Translate;
}

/** One state of one screen. A file `e2e/screenshots/<feature>.scenes.ts` exports an array of them as `scenes`. */
export interface Scene {
  name: string;
  state?: OpenOptions;
  /** Leads from the app's first screen to the state, and ends by awaiting something that only that state shows. */
  steps?: (context: SceneContext) => Promise<unknown>;
}

const SCENE_DIRECTORY = path.join(__dirname, '../screenshots');
const SCENE_SUFFIX = '.scenes.ts';
const QUIET_PERIOD_MS = 300;
const SETTLE_TIMEOUT_MS = 3000;

/** Returns every scene, with its name prefixed by its feature. */
export function loadScenes(): Scene[] {
  return readdirSync(SCENE_DIRECTORY)
    .filter((fileName) => fileName.endsWith(SCENE_SUFFIX))
    .flatMap((fileName) => {
      const { scenes }: { scenes: Scene[] } = require(path.join(SCENE_DIRECTORY, fileName));
      return scenes.map((scene) => ({ ...scene, name: `${path.basename(fileName, SCENE_SUFFIX)}-${scene.name}` }));
    });
}

/** Resolves once the DOM stops changing, or after the timeout for an endless animation such as a spinner. */
export function waitUntilSettled(page: Page, quietMs = QUIET_PERIOD_MS): Promise<void> {
  return page.evaluate(
    ({ quietPeriodMs, timeoutMs }) =>
      new Promise<void>((resolve) => {
        let timer = setTimeout(resolve, quietPeriodMs);
        new MutationObserver(() => {
          clearTimeout(timer);
          timer = setTimeout(resolve, quietPeriodMs);
        }).observe(document.body, { subtree: true, childList: true, attributes: true, characterData: true });
        setTimeout(resolve, timeoutMs);
      }),
    { quietPeriodMs: quietMs, timeoutMs: SETTLE_TIMEOUT_MS },
  );
}

export async function showScene(scene: Scene, variant: Variant, { page, app }: Omit<SceneContext, 't'>): Promise<void> {
  const { viewport, ...deviceOptions } = variant;
  await page.setViewportSize(viewport);
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await app.open({ ...deviceOptions, ...scene.state });
  await scene.steps?.({ page, app, t: createI18n(variant.language).t });
  // A finger leaves no hover state.
  await page.mouse.move(0, 0);
  await waitUntilSettled(page);
}
