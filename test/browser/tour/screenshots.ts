/** `npm run screenshots`: writes every screen and sheet to screenshots/<variant>/. */
import { TOURS, waitForStablePage } from './tours';
import { test } from '../support/fixtures';

const VIEWPORTS = [
  { width: 390, height: 844 },
  { width: 320, height: 568 },
];
const VARIANTS = VIEWPORTS.flatMap((viewport) =>
  ['light', 'dark'].map((colorScheme) => ({ viewport, colorScheme, deviceScaleFactor: 2 })),
);

for (const variant of VARIANTS) {
  const directory = `screenshots/${variant.colorScheme}-${variant.viewport.width}`;
  for (const [tourName, runTour] of Object.entries(TOURS)) {
    test(`${directory}/${tourName}`, async ({ openPhone, stack, alex, bea }) => {
      let captureCount = 0;
      async function capture({ page }, name) {
        captureCount += 1;
        await waitForStablePage(page);
        await page.screenshot({
          path: `${directory}/${tourName}-${String(captureCount).padStart(2, '0')}-${name}.png`,
        });
      }
      await runTour({ openPhone: (account) => openPhone(account, variant), capture, stack, alex, bea });
    });
  }
}
