/** Renders the app icon, the adaptive icon and the splash image from the brand mark. */
import path from 'node:path';

import { chromium } from '@playwright/test';
import { renderBrandMark } from '@waypurse/app/src/theme/brandMark';
import { SWATCHES, WHITE } from '@waypurse/app/src/theme/tokens';

import { getChromiumOptions } from './chromium';
import { ROOT_DIRECTORY } from './expoCli';

const IMAGES = [
  {
    fileName: 'icon.png',
    markSize: '66%',
    style: `background: linear-gradient(135deg, #B53E22, ${SWATCHES.coral})`,
  },
  { fileName: 'adaptive-icon.png', markSize: '46%', style: '' },
  { fileName: 'splash.png', markSize: '66%', style: `background: ${SWATCHES.coral}; border-radius: 50%` },
];

const browser = await chromium.launch(getChromiumOptions());
const page = await browser.newPage({ viewport: { width: 1024, height: 1024 } });
for (const { fileName, markSize, style } of IMAGES) {
  await page.setContent(
    `<div style="position: fixed; inset: 0; display: grid; place-items: center; ${style}"><div style="width: ${markSize}">${renderBrandMark(WHITE)}</div></div>`,
  );
  await page.screenshot({ path: path.join(ROOT_DIRECTORY, 'app/assets', fileName), omitBackground: true });
}
await browser.close();
