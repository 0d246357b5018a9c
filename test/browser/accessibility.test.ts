import { createRequire } from 'node:module';

import { expect, test } from './support/fixtures';
import { TOURS, waitForStablePage } from './tour/tours';

const AXE_PATH = createRequire(import.meta.url).resolve('axe-core/axe.min.js');

async function findSeriousViolations(page) {
  if (!(await page.evaluate(() => 'axe' in globalThis))) await page.addScriptTag({ path: AXE_PATH });
  await waitForStablePage(page);
  const violations = await page.evaluate(
    async () => (await globalThis.axe.run({ resultTypes: ['violations'] })).violations,
  );
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) =>
      nodes.map((node) => `${id}: ${node.html.slice(0, 150)} ${node.failureSummary}`),
    );
}

for (const [tourName, runTour] of Object.entries(TOURS)) {
  test(`axe finds no serious violation in light or dark: ${tourName}`, async ({
    openPhone,
    stack,
    alex,
    bea,
  }) => {
    async function capture({ page }, name) {
      for (const colorScheme of ['light', 'dark']) {
        await page.emulateMedia({ colorScheme });
        expect.soft(await findSeriousViolations(page), `${name}, ${colorScheme}`).toEqual([]);
      }
    }
    await runTour({ openPhone, capture, stack, alex, bea });
  });
}
