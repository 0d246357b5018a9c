import { chromium } from '@playwright/test';
import QRCode from 'qrcode';

import { getChromiumOptions } from '../../dev/scripts/chromium';
import { signUpUnverified } from '../support/testUsers';
import { buildSampleExpense, fetchServerRows, waitForMailLink } from './support/data';
import { expect, test } from './support/fixtures';

/** Launches a browser whose camera shows a picture of `element`. */
async function launchWithCamera(element, testInfo) {
  const path = testInfo.outputPath('camera.mjpeg');
  await element.screenshot({ path, type: 'jpeg' });
  return chromium.launch(
    getChromiumOptions(['--use-fake-device-for-media-stream', `--use-file-for-fake-video-capture=${path}`]),
  );
}

async function chooseAddMethod(phone, method) {
  await phone.openTab('Members');
  await phone.tap('Add someone');
  await phone.tap(method);
}

async function lookUpId(phone, shareId) {
  await chooseAddMethod(phone, /^Enter a personal ID/);
  await phone.fillField('Personal ID', shareId);
  await phone.tap('Find traveller');
}

test('acceptance 9: A scans B’s QR code, and B’s expense then appears on A’s phone', async ({
  openPhone,
  openTrip,
  stack,
}, testInfo) => {
  const bea = await signUpUnverified(stack.server, 'Bea');
  const beaPhone = await openPhone(bea, { deviceScaleFactor: 2 });
  await beaPhone.tap('Profile');
  await beaPhone.page.goto(
    `${stack.appUrl}/#${(await waitForMailLink(stack, bea.user.email, 'Verify')).path}`,
  );

  const browser = await launchWithCamera(beaPhone.getControl('Your QR code', 'img'), testInfo);
  const alexPhone = await openTrip({}, { browser, permissions: ['camera'] });
  await chooseAddMethod(alexPhone, /^Scan a QR code/);
  await alexPhone.tap('Add to trip');
  await alexPhone.openTab('Expenses');

  await beaPhone.tap('Back');
  await beaPhone.openTrip('Lisbon');
  await beaPhone.addExpense({ amount: '24', merchant: 'Museum' });
  await expect(alexPhone.getControl(/^Museum Other · Bea paid for 2 Your share €12\.00/)).toBeVisible({
    timeout: 5000,
  });
  await browser.close();
});

test('a QR code that is not ours is named as such', async ({ openTrip, page }, testInfo) => {
  await page.setContent(`<img src="${await QRCode.toDataURL('A restaurant menu', { width: 400 })}">`);
  const browser = await launchWithCamera(page.getByRole('img'), testInfo);
  const phone = await openTrip({}, { browser, permissions: ['camera'] });
  await chooseAddMethod(phone, /^Scan a QR code/);
  await expect(phone.getText('That isn’t a Waypurse QR code')).toBeVisible();
  await browser.close();
});

test('one’s own ID is refused', async ({ openTrip, alex }) => {
  const phone = await openTrip();
  await lookUpId(phone, alex.user.share_id);
  await expect(phone.getText('That’s your own ID')).toBeVisible();
});

test('someone already in the trip is refused', async ({ openTrip, bea }) => {
  const phone = await openTrip({}, { companion: bea });
  await lookUpId(phone, bea.user.share_id);
  await phone.tap('Add to trip');
  await expect(phone.getText('They’re already in this trip')).toBeVisible();
});

test('an account holder takes over a guest’s history', async ({ openTrip, bea }) => {
  const phone = await openTrip({ guestNames: ['B.'], expenses: [buildSampleExpense('Flat', '100')] });
  await lookUpId(phone, ` ${bea.user.share_id.toLowerCase()} `);
  await phone.tap(/^Yes, B\./, 'radio');
  await phone.tap('Add to trip');
  await phone.openTab('Balances');
  await expect(phone.getControl('Bea Owes −€50.00')).toBeVisible();
});

test('a guest added offline can be included in earlier splits', async ({ openTrip }) => {
  const phone = await openTrip({
    expenses: [buildSampleExpense('Flat', '100'), buildSampleExpense('Snack', '4')],
  });
  await phone.setSwitches({ isAirplaneMode: true });
  await chooseAddMethod(phone, /^Add a guest/);
  await phone.fillField('Name', 'Chris');
  await phone.tap('Add to trip');
  await phone.tap(/^Flat/, 'checkbox');
  await phone.tap('Include in 1 expense');
  await phone.openTab('Balances');
  await expect(phone.getControl('Chris · guest Owes −€50.00')).toBeVisible();
});

test('a removed member stays as a guest and is not preselected in new splits', async ({ openTrip, bea }) => {
  const phone = await openTrip(
    { guestNames: ['Chris'], expenses: [buildSampleExpense('Dinner', '75')] },
    { companion: bea },
  );
  await phone.openTab('Members');
  await phone.tap('Remove Bea');
  await phone.tap('Remove');
  await phone.openTab('Balances');
  await expect(phone.getControl('Bea · guest Owes −€25.00')).toBeVisible();
  await phone.tap('Add expense');
  await expect(phone.getControl('Split: Equal · 2')).toBeVisible();
});

test('leaving a trip returns to the list without it', async ({ openTrip, bea }) => {
  const phone = await openTrip({}, { companion: bea });
  await phone.openTab('Members');
  await phone.tap('Leave trip');
  await expect(phone.getText('Leave this trip?')).toBeVisible();
  await phone.tap('Leave trip');
  await expect(phone.getControl('No trips yet', 'heading')).toBeVisible();
  expect(await fetchServerRows(bea, 'participants')).toContainEqual(
    expect.objectContaining({ guest_name: 'Alex' }),
  );
});
