import { SAMPLE_TRIPS } from '../../../dev/samples/trips';
import { buildSampleExpense, createTrip, deleteTripOnServer, editOnServer } from '../support/data';
import { expect } from '../support/fixtures';

export async function tourSharing({ openPhone, capture, alex, bea }) {
  await createTrip(alex, { ...SAMPLE_TRIPS.japan, guestNames: ['Beatriz', 'Chris'] });
  const phone = await openPhone(alex);
  await phone.openTrip('Japan');
  await phone.openTab('Balances');
  await phone.tap('Record another payment');
  await phone.fillField('Amount', '50');
  await capture(phone, 'payment');
  await phone.tap('Record payment');
  await phone.tap(/^You Get back/);
  await capture(phone, 'balance-details');
  await phone.tap('Close');
  await capture(phone, 'balances');

  await phone.openTab('Members');
  await phone.tap('Add someone');
  await capture(phone, 'add-member');
  await phone.tap(/^Scan a QR code/);
  await expect(phone.getControl('Open settings')).toBeVisible();
  await capture(phone, 'camera-denied');
  await phone.tap('Type the ID instead');
  await phone.fillField('Personal ID', '00000-00000');
  await phone.tap('Find traveller');
  await expect(phone.getText('No traveller with this ID')).toBeVisible();
  await capture(phone, 'unknown-id');
  await phone.fillField('Personal ID', bea.user.share_id);
  await phone.tap('Find traveller');
  await expect(phone.getControl('Add to trip')).toBeVisible();
  await capture(phone, 'confirm-member');
  await phone.tap('Add to trip');
  await phone.tap(/^Ramen lunch/, 'checkbox');
  await capture(phone, 'earlier-splits');
  await phone.tap('Close');
  await capture(phone, 'members');
  for (const [control, name] of [
    ['Edit Chris', 'edit-guest'],
    ['Remove Bea', 'remove-member'],
    ['Leave trip', 'leave-trip'],
  ]) {
    await phone.tap(control);
    await capture(phone, name);
    await phone.tap('Close');
  }
}

export async function tourSync({ openPhone, capture, alex, bea }) {
  const trip = await createTrip(
    bea,
    { name: 'Japan', defaultCurrency: 'JPY', expenses: [buildSampleExpense('Izakaya', '12000')] },
    alex,
  );
  const phone = await openPhone(alex);
  await phone.openTrip('Japan');
  await expect(phone.getText(/left today · ¥/)).toBeVisible();
  await phone.setSwitches({ isAirplaneMode: true });
  await capture(phone, 'offline-banner');
  await phone.enterExpense({ amount: '500', category: 'Coffee', merchant: 'Station kiosk' });
  await phone.setSwitches({ isDiskFull: true });
  await phone.tap('Save');
  await capture(phone, 'expense-disk-full');
  await phone.setSwitches({ isDiskFull: false });
  await phone.saveExpense();
  await phone.openExpense('Izakaya');
  await phone.fillField('Amount', '13400');
  await phone.saveExpense();
  await capture(phone, 'expenses-offline');
  await phone.tap('Waiting to sync');
  await capture(phone, 'sync-offline');

  await editOnServer(bea, 'expenses', { amount_local: '12800', note: 'Without the tip' });
  await phone.setSwitches({ isAirplaneMode: false });
  await phone.tap(/Two versions/);
  await capture(phone, 'conflict');
  await phone.tap('Keep Bea’s version');
  await expect(phone.getControl('Keep Bea’s version')).toBeHidden();
  await phone.tap('Close');

  await phone.setSwitches({ isAirplaneMode: true });
  await phone.addExpense({ amount: '900', merchant: 'Bakery' });
  await deleteTripOnServer(bea, trip.id);
  await phone.setSwitches({ isAirplaneMode: false });
  await expect(phone.getText('This trip is gone')).toBeVisible();
  await capture(phone, 'trip-gone');
  await phone.tap('Back to trips');
  await phone.tap('1 change needs your decision.');
  await capture(phone, 'sync-rejected');
}
