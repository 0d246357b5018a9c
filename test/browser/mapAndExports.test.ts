import { readFile } from 'node:fs/promises';

import Papa from 'papaparse';

import { buildSampleExpense, fetchServerRows } from './support/data';
import { expect, test } from './support/fixtures';
import { SAMPLE_TRIPS } from '../../dev/samples/trips';

const POSITIONS = [
  { latitude: 38.7118, longitude: -9.1301 },
  { latitude: 38.6975, longitude: -9.2032 },
  { latitude: 38.7436, longitude: -9.1602 },
];

async function downloadSharedFile(phone) {
  const download = phone.page.waitForEvent('download');
  await phone.tap('Download', 'link');
  const file = await readFile(await (await download).path());
  await phone.page.keyboard.press('Escape');
  return file;
}

test('acceptance 12: three located expenses give three pins, and a CSV of three rows plus a header', async ({
  openTrip,
}) => {
  const phone = await openTrip({}, { permissions: ['geolocation'] });
  for (const position of POSITIONS) {
    await phone.page.context().setGeolocation(position);
    await phone.enterExpense({ amount: '10', category: 'Food' });
    await phone.tap('Place');
    await phone.tap(/^Where I am now/);
    await expect(phone.getControl('Pinned')).toBeVisible();
    await phone.saveExpense();
  }
  await phone.openTab('Map');
  await expect(phone.getControl(/^Pin: /)).toHaveCount(3);

  await phone.tap('Export');
  await phone.tap(/^CSV/);
  const { data: rows } = Papa.parse(String(await downloadSharedFile(phone)), {
    header: true,
    dynamicTyping: true,
  });
  expect(rows.map((row) => ({ latitude: row.Latitude, longitude: row.Longitude }))).toEqual(POSITIONS);
});

test('a point tapped on the map becomes a pin that opens the expense', async ({ openTrip }) => {
  const phone = await openTrip();
  await phone.enterExpense({ amount: '10', merchant: 'Oasis' });
  await phone.tap('Place');
  await phone.tap(/^Pick on the map/);
  await phone.tap('Map', 'application');
  await phone.tap('Use this place');
  await phone.saveExpense();
  await phone.openTab('Map');
  await phone.tap('Pin: Oasis · €10.00');
  await expect(phone.getField('Merchant or item')).toHaveValue('Oasis');
});

test('expenses at one spot can each be reached through their cluster', async ({ openTrip }) => {
  const phone = await openTrip({
    expenses: ['Breakfast', 'Dinner'].map((name) =>
      buildSampleExpense(name, '10', { position: [38.71, -9.13] }),
    ),
  });
  await phone.openTab('Map');
  await phone.tap('2 expenses here');
  await expect(phone.getControl(/^Breakfast/)).toBeVisible();
  await phone.tap(/^Dinner/);
  await expect(phone.getField('Merchant or item')).toHaveValue('Dinner');
});

test('a refused location saves without coordinates, and the map explains itself', async ({
  openTrip,
  alex,
}) => {
  const phone = await openTrip({}, { permissions: [] });
  await phone.enterExpense({ amount: '10' });
  await phone.tap('Place');
  await phone.tap(/^Where I am now/);
  await expect(phone.getControl('Open settings')).toBeVisible();
  await phone.tap('Close');
  await phone.saveExpense();
  await expect.poll(() => fetchServerRows(alex)).toMatchObject([{ lat: null, lng: null }]);
  await phone.openTab('Map');
  await expect(phone.getText('saved pins only')).toBeVisible();
});

test('offline, the report, the CSV and the card have the Overview’s total', async ({ openTrip, bea }) => {
  const phone = await openTrip(SAMPLE_TRIPS.japan, { companion: bea });
  await expect(phone.getControl(/^Group spent.*€2,831\.64/i)).toBeVisible();
  await phone.setSwitches({ isAirplaneMode: true });
  await phone.tap('Export');

  await phone.tap(/^PDF report/);
  await expect(phone.page.frameLocator('iframe').locator('header strong')).toHaveText('€2,831.64');
  await phone.getControl('Share sheet', 'dialog').getByRole('button', { name: 'Close' }).click();

  await phone.tap(/^CSV/);
  const { data: rows } = Papa.parse(String(await downloadSharedFile(phone)), { header: true });
  expect(rows.reduce((cents, row) => cents + Math.round(row['Home amount'] * 100), 0)).toBe(283_164);

  await phone.tap(/^Summary card/);
  await expect(phone.getControl('Summary card', 'dialog')).toContainText('€2,831.64');
});

test('the summary card is shared as a picture of a fixed size', async ({ openTrip }) => {
  const phone = await openTrip();
  await phone.tap('Export');
  await phone.tap(/^Summary card/);
  await phone.tap('Share the card');
  await expect(phone.getControl('Shared', 'img')).toHaveJSProperty('naturalWidth', 1080);
  await expect(phone.getControl('Shared', 'img')).toHaveJSProperty('naturalHeight', 1350);
});
