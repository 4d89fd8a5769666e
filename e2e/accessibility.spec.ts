import axe from 'axe-core';
import { loadScenes, showScene } from './support/scenes';
import { expect, test } from './support/test';
import { VARIANTS } from './support/variants';

const AXE_CONTEXT = {
  include: 'body',
  // Paper hides its icons with `accessibilityElementsHidden`, which react-native-web ignores.
  exclude: '[role="img"][style*="MaterialDesignIcons"]',
};

const AXE_OPTIONS = {
  runOnly: ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa'],
  // A phone scrolls any scroll view by touch and by screen reader, without keyboard focus.
  rules: { 'scrollable-region-focusable': { enabled: false } },
};

for (const scene of loadScenes()) {
  test(`${scene.name} has no WCAG A or AA violation`, async ({ page, app }) => {
    await showScene(scene, VARIANTS.dark, { page, app });
    await page.addScriptTag({ content: axe.source });

    const { violations } = await page.evaluate(
      ([context, options]) => window.axe.run(context, options),
      [AXE_CONTEXT, AXE_OPTIONS],
    );

    const failures = violations.flatMap(({ id, nodes }) =>
      nodes.map(({ html, failureSummary }) => ({ id, html, failureSummary })),
    );
    expect(failures).toEqual([]);
  });
}
