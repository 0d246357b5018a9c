import { UNKNOWN_RATE } from '@waypurse/core/rates/expenseRate';
import { expect, it } from 'vitest';

import { createTableAdapter, GBP_KEY, startRatePhone } from './rateFixture';
import { createReplyAdapter, dropRequest } from '../../support/testPhoneHttp';

it('returns the live rate with its day of publication', async () => {
  const { rates } = await startRatePhone(createTableAdapter());

  expect(await rates.lookUpRate(GBP_KEY)).toEqual({
    status: 'live',
    rate: { source: 'live', value: '1.14955742', date: '2026-02-11', origin: 'ecb' },
  });
});

it.each([
  {
    reply: 'a partial table',
    expectedStatus: 'pending',
    adapter: createTableAdapter({ partial: true, final: false }),
  },
  {
    reply: 'a 503',
    expectedStatus: 'pending',
    adapter: createReplyAdapter(503, { code: 'rates_unavailable', message: '' }),
  },
  {
    reply: "a portal's 404",
    expectedStatus: 'pending',
    adapter: createReplyAdapter(404, '<html>Not found</html>'),
  },
  { reply: 'no reply', expectedStatus: 'pending', adapter: dropRequest },
  { reply: 'a full table', expectedStatus: 'unsupported', adapter: createTableAdapter() },
  {
    reply: "the API's 404",
    expectedStatus: 'unsupported',
    adapter: createReplyAdapter(404, { code: 'rates_not_found', message: '' }),
  },
])(
  'reports a currency without a rate as $expectedStatus after $reply',
  async ({ adapter, expectedStatus }) => {
    const { rates } = await startRatePhone(adapter);

    expect(await rates.lookUpRate({ ...GBP_KEY, currency: 'VND' })).toEqual({
      status: expectedStatus,
      rate: UNKNOWN_RATE,
    });
  },
);

it('estimates offline from the latest cached table up to the day, also after a restart', async () => {
  const { phone, rates, answerRates } = await startRatePhone(dropRequest);
  for (const [date, perEur] of Object.entries({ '2026-02-02': 0.5, '2026-02-09': 0.8, '2026-02-12': 0.9 })) {
    answerRates.mockImplementation(createTableAdapter({ date, rates: { GBP: perEur } }));
    await rates.prefetchTable(date);
  }
  phone.network.setOnline(false);
  await phone.restartApp();

  expect(await phone.account.rates.lookUpRate(GBP_KEY)).toMatchObject({
    status: 'pending',
    rate: { source: 'pending', date: '2026-02-09' },
  });
});

it('asks once for a final table', async () => {
  const { rates, answerRates } = await startRatePhone(createTableAdapter());

  await Promise.all([rates.lookUpRate(GBP_KEY), rates.lookUpRate(GBP_KEY)]);
  await rates.lookUpRate(GBP_KEY);

  expect(answerRates).toHaveBeenCalledOnce();
});

it('does not keep a fallback as the final answer for its day', async () => {
  const { rates, answerRates } = await startRatePhone(createTableAdapter());
  answerRates.mockImplementationOnce(
    createTableAdapter({ date: '2026-02-10', rates: { GBP: 0.8 }, final: false }),
  );
  await rates.lookUpRate(GBP_KEY);

  expect(await rates.lookUpRate(GBP_KEY)).toMatchObject({
    rate: { date: '2026-02-11', value: '1.14955742' },
  });
});
