import { test as base, expect } from '@playwright/test';

import { createTrip } from './data';
import { Phone } from './phone';
import { startStack } from './stack';
import { signUpVerified } from '../../support/testUsers';

/** Runs in the page: removes the Intl features that Hermes lacks. */
function restrictIntlToHermes() {
  for (const name of [
    'PluralRules',
    'DisplayNames',
    'RelativeTimeFormat',
    'ListFormat',
    'Locale',
    'Segmenter',
  ])
    delete Intl[name];
  delete Intl.NumberFormat.prototype.formatToParts;
  delete Intl.DateTimeFormat.prototype.formatRange;
  Intl.NumberFormat = new Proxy(Intl.NumberFormat, {
    construct(NumberFormat, [locale, options]) {
      if (options?.signDisplay || options?.notation)
        throw new RangeError('Hermes on iOS has no signDisplay or notation');
      return new NumberFormat(locale, options);
    },
  });
}

/** Collects console errors, uncaught exceptions and requests that would leave the machine. */
function collectProblems(context, apiUrl, problems) {
  context.on('weberror', (webError) => problems.push(`uncaught: ${webError.error().stack}`));
  context.on('console', (message) => {
    // Chromium itself logs each refused or unreachable API request, which tests provoke on purpose.
    const isApiFailure =
      message.text().startsWith('Failed to load resource') && message.location().url.startsWith(apiUrl);
    if (message.type() === 'error' && !isApiFailure) problems.push(`console error: ${message.text()}`);
  });
  context.on('request', (request) => {
    if (!/^(blob:|data:|http:\/\/127\.0\.0\.1:)/.test(request.url()))
      problems.push(`external request: ${request.url()}`);
  });
}

export const test = base.extend({
  stack: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's dependencies from this pattern.
    async ({}, provide) => {
      const stack = await startStack();
      await provide(stack);
      await stack.close();
    },
    { scope: 'worker' },
  ],

  alex: async ({ stack }, provide) => provide(await signUpVerified(stack.server, 'Alex')),
  bea: async ({ stack }, provide) => provide(await signUpVerified(stack.server, 'Bea', 'GBP')),

  /** Opens a fresh install, signed in as `account` if one is given. */
  openPhone: async ({ browser: defaultBrowser, stack }, provide, testInfo) => {
    const pages = [];
    const problems = [];

    await provide(async (account, { browser = defaultBrowser, ...contextOptions } = {}) => {
      const localStorage = account
        ? [
            { name: 'session.token', value: account.token },
            { name: 'session.user', value: JSON.stringify(account.user) },
          ]
        : [];
      const context = await browser.newContext({
        viewport: { width: 390, height: 844 },
        locale: 'en-IE',
        reducedMotion: 'reduce',
        storageState: { cookies: [], origins: [{ origin: stack.appUrl, localStorage }] },
        ...contextOptions,
      });
      collectProblems(context, stack.server.url, problems);
      await context.addInitScript(restrictIntlToHermes);
      const page = await context.newPage();
      pages.push(page);
      await page.goto(stack.appUrl);
      return new Phone(page);
    });

    for (const [index, page] of pages.filter((candidate) => !candidate.isClosed()).entries()) {
      if (testInfo.status !== 'passed')
        await page.screenshot({ path: testInfo.outputPath(`phone-${index}.png`) });
      await page.context().close();
    }
    expect(problems).toEqual([]);
  },

  /** Creates a trip of Alex's on the server and opens it on Alex's phone. */
  openTrip: ({ openPhone, alex }, provide) =>
    provide(async (overrides, { companion, ...phoneOptions } = {}) => {
      const trip = await createTrip(alex, overrides, companion);
      const phone = await openPhone(alex, phoneOptions);
      await phone.openTrip(trip.name);
      return phone;
    }),
});

export { expect };
