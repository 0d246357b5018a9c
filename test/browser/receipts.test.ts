import { fetchServerRows, getDay } from './support/data';
import { expect, test } from './support/fixtures';

const RECOGNITION_TIMEOUT = { timeout: 60_000 };

/** Renders a receipt of a fictional shop and returns it as a PNG file. */
async function photographReceipt(page, text) {
  await page.setContent(
    `<pre style="display: inline-block; min-width: 400px; padding: 40px; font: 32px/1.6 monospace">${text}</pre>`,
  );
  return { name: 'receipt.png', mimeType: 'image/png', buffer: await page.locator('pre').screenshot() };
}

async function scanSampleReceipt(phone) {
  await phone.setSwitches({ usesSampleReceipt: true });
  await phone.tap('Add expense');
  await phone.tap('Scan');
  await phone.tap(/^Take a photo/);
  await expect(phone.getField('Total')).toHaveValue('23.70', RECOGNITION_TIMEOUT);
}

test('acceptance 5: a scanned receipt prefills editable merchant, total, currency, date and items', async ({
  openTrip,
  alex,
  page,
}) => {
  const lines = [
    'Harbour Kitchen',
    getDay(-1).split('-').reverse().join('/'),
    '',
    'Fish pie         12.50',
    'Green tea         3.25',
    '',
    'TOTAL GBP        15.75',
  ];
  const phone = await openTrip();
  await phone.tap('Add expense');
  await phone.scanFile(await photographReceipt(page, lines.join('\n')));
  await expect(phone.getField('Merchant')).toHaveValue('Harbour Kitchen', RECOGNITION_TIMEOUT);
  await phone.fillField('Item 2 name', 'Mint tea');
  await phone.tap('Apply');

  await expect(phone.getField('Merchant or item')).toHaveValue('Harbour Kitchen');
  await expect(phone.getField('Amount')).toHaveValue('15.75');
  await expect(phone.getControl('Currency: GBP')).toBeVisible();
  await expect(phone.getControl('Date: Yesterday')).toBeVisible();
  await phone.tap(/^Receipt · 2 items/);
  await phone.fillField('Item 1 name', 'Fish stew');
  await phone.tap('Done');
  await phone.saveExpense();
  await expect
    .poll(() => fetchServerRows(alex))
    .toMatchObject([
      {
        line_items: [
          { label: 'Fish stew', amount: '12.50' },
          { label: 'Mint tea', amount: '3.25' },
        ],
      },
    ]);
});

test('the review says when the items do not add up', async ({ openTrip }) => {
  const phone = await openTrip();
  await scanSampleReceipt(phone);
  await phone.tap('Remove item 3');
  await expect(phone.getText('The items add up to €20.50, not €23.70')).toBeVisible();
});

test('a blank picture cannot be read but stays attached, also after a restart', async ({
  openTrip,
  page,
}) => {
  const phone = await openTrip();
  await phone.tap('Add expense');
  await phone.scanFile(await photographReceipt(page, ' '));
  await expect(phone.getText("Couldn't read this receipt")).toBeVisible(RECOGNITION_TIMEOUT);
  await phone.tap('Type it in myself');
  await expect(phone.getField('Amount')).toHaveValue('');
  await phone.pressKeys('9');
  await phone.saveExpense();

  await phone.restart();
  await phone.openExpense('Other');
  await phone.tap('Receipt');
  await expect(phone.getControl('View the picture full screen')).toBeVisible();
});

test('a file that is no picture is reported as unreadable', async ({ openTrip }) => {
  const phone = await openTrip();
  await phone.tap('Add expense');
  await phone.scanFile({ name: 'broken.jpg', mimeType: 'image/jpeg', buffer: Buffer.from('not an image') });
  await expect(phone.getText("Couldn't read this receipt")).toBeVisible(RECOGNITION_TIMEOUT);
});

test('a companion sees the line items without the picture', async ({ openTrip, openPhone, bea }) => {
  const phone = await openTrip({}, { companion: bea });
  await scanSampleReceipt(phone);
  await phone.tap('Apply');
  await phone.saveExpense();

  const beaPhone = await openPhone(bea);
  await beaPhone.openTrip('Lisbon');
  await beaPhone.openExpense('Cafe Miradouro');
  await beaPhone.tap('Receipt · 3 items');
  await expect(beaPhone.getField('Item 1 name')).toHaveValue('Grilled sardines');
  await expect(beaPhone.getText('no picture on this phone')).toBeVisible();
});

test('a refused camera leaves the library and a settings link', async ({ openTrip }) => {
  const phone = await openTrip({}, { permissions: [] });
  await phone.tap('Add expense');
  await phone.tap('Scan');
  await phone.tap(/^Take a photo/);
  await expect(phone.getControl('Open settings')).toBeVisible();
  await expect(phone.getControl(/^Take a photo/)).toBeHidden();
  await expect(phone.getControl(/^Choose from library/)).toBeVisible();
});
