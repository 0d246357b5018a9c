import { createRequire } from 'node:module';

import { expect, test } from './support/fixtures';
import { TOURS, waitForStablePage } from './tour/tours';

const AXE_PATH = createRequire(import.meta.url).resolve('axe-core/axe.min.js');

/** Shows the phone in its frame. axe takes a screen that fills the window for a modal and then skips some rules. */
const WIDE_WINDOW = { viewport: { width: 1600, height: 900 } };

async function findSeriousViolations(page, options = {}) {
  await waitForStablePage(page);
  const violations = await page.evaluate(
    async (axeOptions) => (await globalThis.axe.run('main', axeOptions)).violations,
    { resultTypes: ['violations'], ...options },
  );
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) =>
      nodes.map((node) => `${id}: ${node.html.slice(0, 150)} ${node.failureSummary}`),
    );
}

function findSmallTargets(page) {
  return page
    .locator('main :is([role=button], [role=radio], [role=checkbox], [role=tab])')
    .evaluateAll((controls) =>
      controls
        .filter(
          (control) => control.offsetWidth > 0 && Math.min(control.offsetWidth, control.offsetHeight) < 44,
        )
        .map((control) => control.ariaLabel ?? control.textContent),
    );
}

async function checkAccessibility({ page }, name) {
  if (!(await page.evaluate(() => 'axe' in globalThis))) await page.addScriptTag({ path: AXE_PATH });
  expect.soft(await findSeriousViolations(page), name).toEqual([]);
  expect.soft(await findSmallTargets(page), `${name}: targets under 44 points`).toEqual([]);
  await page.emulateMedia({ colorScheme: 'dark' });
  expect
    .soft(await findSeriousViolations(page, { runOnly: ['color-contrast'] }), `${name}: dark`)
    .toEqual([]);
  await page.emulateMedia({ colorScheme: 'light' });
}

for (const [tourName, runTour] of Object.entries(TOURS)) {
  test(`every screen and sheet is accessible: ${tourName}`, async ({ openPhone, stack, alex, bea }) => {
    await runTour({
      openPhone: (account) => openPhone(account, WIDE_WINDOW),
      capture: checkAccessibility,
      stack,
      alex,
      bea,
    });
  });
}
