import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, cleanup, fireEvent, screen } from '@testing-library/react-native';
import { File } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import initSqlJs from 'sql.js';

import { SESSION } from './support/apiStub';
import { enterText, expectHeading, flushUpdates, launchApp, pressControl } from './support/appDriver';
import {
  stubDownloadedAsset,
  stubPickedImage,
  stubPrintedPdf,
  stubRecognizedLines,
} from './support/deviceStubs';
import { i18next } from '../../app/src/i18n/i18n';

const { t } = i18next;
const TRIP_NAME = 'London';
const MERCHANT = 'Borough Kitchen';

async function signIn(): Promise<void> {
  await launchApp();
  await enterText(t('auth.email'), SESSION.user.email);
  await enterText(t('auth.password'), 'password');
  await pressControl(t('auth.signIn'));
}

async function openTab(tabName: 'Overview' | 'Expenses' | 'Map' | 'Balances' | 'Members'): Promise<void> {
  await pressControl(t(`tabs.${tabName}`), 'tab');
}

async function scanReceipt(lines: string[]): Promise<void> {
  stubPickedImage(1000);
  stubRecognizedLines(lines.map((text) => ({ text })));
  await pressControl(t('receipt.scan'));
  await pressControl(t('receipt.library'));
}

async function pickPlace(): Promise<void> {
  await pressControl(t('field.place'));
  await pressControl(t('place.pick'));
  fireEvent.press(screen.getByTestId('map'), {
    nativeEvent: { coordinate: { latitude: 51.5, longitude: -0.09 } },
  });
  await pressControl(t('place.use'));
}

/** Creates a trip with a budget, a guest and an expense of 20.00 GBP that has a receipt and a place. */
async function createSampleTrip(): Promise<void> {
  await pressControl(t('trips.createFirst'));
  await enterText(t('tripEditor.name'), TRIP_NAME);
  await enterText(t('budget.total'), '1000');
  await pressControl(t('tripEditor.save'));

  await openTab('Members');
  await pressControl(t('members.add'));
  await pressControl(t('members.addGuest'));
  await enterText(t('field.name'), 'Ben');
  await pressControl(t('members.addToTrip'));

  await pressControl(t('expense.add'));
  await scanReceipt([MERCHANT, 'Pie 12.00', 'Ale 8.00', 'TOTAL £20.00']);
  await pressControl(t('receipt.apply'));
  await pickPlace();
  await pressControl(t('common.save'));
}

async function closeApp(): Promise<void> {
  await act(async () => cleanup());
  await AsyncStorage.clear();
}

beforeAll(async () => {
  // WebAssembly loads on real timers.
  await initSqlJs();
  jest.useFakeTimers({ now: new Date(2026, 1, 11, 12) });
});

afterEach(closeApp);

describe('signed out', () => {
  beforeEach(launchApp);

  it('renders SignIn', () => {
    expect(screen.getByText(t('auth.tagline'))).toBeOnTheScreen();
  });

  it('renders SignUp', async () => {
    await pressControl(t('auth.newHere'));
    expectHeading(t('auth.signUpTitle'));
  });

  it('renders RequestCode', async () => {
    await pressControl(t('auth.forgotPassword'));
    expectHeading(t('auth.reset.title'));
  });

  it('renders EnterCode', async () => {
    await pressControl(t('auth.useMagicLink'));
    await enterText(t('auth.email'), SESSION.user.email);
    await pressControl(t('auth.sendLink'));
    expectHeading(t('auth.checkInbox'));
  });
});

describe('signed in', () => {
  beforeAll(async () => {
    await signIn();
    await createSampleTrip();
    await closeApp();
  });

  beforeEach(signIn);

  it('renders Trips from SQLite', () => {
    expect(screen.getByText('€22.99')).toBeOnTheScreen();
  });

  it('renders Profile', async () => {
    await pressControl(t('profile.title'));
    expect(screen.getByLabelText(t('profile.qrCode'))).toBeOnTheScreen();
  });

  it('renders the sync sheet', async () => {
    await pressControl(t('sync.connection.failing'));
    expect(screen.getByText(t('sync.queuedExplanation'))).toBeOnTheScreen();
  });

  describe('in a trip', () => {
    beforeEach(() => pressControl(TRIP_NAME));

    it('renders Overview', () => {
      expectHeading(t('chart.byCategory'));
    });

    it('renders Map', async () => {
      await openTab('Map');
      await flushUpdates();
      expect(screen.getByLabelText(t('map.pin', { expense: `${MERCHANT} · €22.99` }))).toBeOnTheScreen();
    });

    it('renders Balances and records a settlement', async () => {
      await openTab('Balances');
      await pressControl(new RegExp(t('balances.markSettled')));
      expect(screen.getByText(t('balances.allSettled'))).toBeOnTheScreen();
    });

    it('renders the payment sheet', async () => {
      await openTab('Balances');
      await pressControl(t('payment.add'));
      expectHeading(t('payment.title'));
    });

    it('renders Members and the QR scanner', async () => {
      await openTab('Members');
      await pressControl(t('members.add'));
      await pressControl(t('members.scan'));
      expect(screen.getByText(t('members.scanInstruction'))).toBeOnTheScreen();
    });

    it('renders TripEditor', async () => {
      await pressControl(t('tripEditor.edit'));
      expect(screen.getByDisplayValue(TRIP_NAME)).toBeOnTheScreen();
    });

    it('renders CategoryBudgets', async () => {
      await pressControl(t('budget.setCategories'));
      expectHeading(t('budget.title'));
    });

    it('renders the summary card', async () => {
      await pressControl(t('export.title'));
      await pressControl(t('export.card'));
      expect(screen.getByText(t('export.perDay', { amount: '€22.99' }))).toBeOnTheScreen();
    });

    it('shares a CSV of the trip', async () => {
      await pressControl(t('export.title'));
      await pressControl(t('export.csv'));
      const [uri] = jest.mocked(shareAsync).mock.lastCall!;
      expect(await new File(uri).text()).toContain(MERCHANT);
    });

    it('prints a report of the trip', async () => {
      stubDownloadedAsset('TTF');
      stubPrintedPdf('PDF');
      await pressControl(t('export.title'));
      await pressControl(t('export.pdf'));
      expect(jest.mocked(printToFileAsync).mock.lastCall?.[0]?.html).toContain(MERCHANT);
    });

    describe('in an expense opened from Expenses', () => {
      beforeEach(async () => {
        await openTab('Expenses');
        await pressControl(new RegExp(MERCHANT));
      });

      it('renders ExpenseForm with a working keypad', async () => {
        await pressControl('5');
        expect(screen.getByLabelText(t('field.amount'))).toHaveDisplayValue('205');
      });

      it('renders each sheet of the form', async () => {
        const sheets = [
          [new RegExp(`^${t('field.currency')}:`), t('currency.choose')],
          [t('rate.status.live'), t('rate.title')],
          [new RegExp(t('category.other')), t('category.all')],
          [new RegExp(`^${t('field.date')}:`), t('field.date')],
          [t('split.paid', { name: t('common.you') }), t('split.whoPaid')],
          [new RegExp(`^${t('field.split')}:`), t('field.split')],
          [t('field.note'), t('field.note')],
        ] as const;
        for (const [controlName, title] of sheets) {
          await pressControl(controlName);
          expectHeading(title);
          await pressControl(t('common.close'));
        }
      });

      it('renders PlacePicker', async () => {
        await pressControl(t('place.pinned'));
        await pressControl(t('place.pick'));
        expect(screen.getByLabelText(t('place.picked'))).toBeOnTheScreen();
      });

      it('renders ReceiptScan for an unreadable picture', async () => {
        await scanReceipt([]);
        expect(screen.getByText(t('receipt.unreadableTitle'))).toBeOnTheScreen();
      });

      it('renders Receipt and ReceiptImage with the stored picture', async () => {
        await pressControl(new RegExp(`^${t('receipt.title')}`));
        await pressControl(t('receipt.openImage'));
        expectHeading(t('receipt.image'));
      });
    });
  });
});
