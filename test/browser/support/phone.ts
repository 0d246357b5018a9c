import { expect, type Page } from '@playwright/test';

type Name = string | RegExp;

/** Drives the app as a user would, through accessible roles and names. A string name must match exactly. */
export class Phone {
  constructor(readonly page: Page) {}

  getControl(name: Name, role = 'button') {
    return this.page.getByRole(role, { name, exact: true });
  }

  getField(name: Name) {
    return this.getControl(name, 'textbox');
  }

  /** Finds visible text that contains `text`. */
  getText(text: Name) {
    return this.page.getByText(text).filter({ visible: true }).first();
  }

  /** Taps the last match, which is in the top sheet if several are open. */
  async tap(name: Name, role = 'button') {
    await this.getControl(name, role).last().click();
  }

  async fillField(name: Name, text: string) {
    await this.getField(name).fill(text);
  }

  async openTab(name: string) {
    await this.tap(name, 'tab');
  }

  async openTrip(name: string) {
    await this.tap(new RegExp(`^${name}`));
    await expect(this.getControl('Overview', 'tab')).toBeVisible();
  }

  async pressKeys(keys: string) {
    const names = { '.': 'Decimal point', '+': 'Plus', '-': 'Minus', '*': 'Multiply', '/': 'Divide' };
    for (const key of keys) await this.tap(names[key] ?? key);
  }

  async chooseCurrency(fieldLabel: string, code: string) {
    await this.tap(new RegExp(`^${fieldLabel}:`));
    await this.fillField('Search currencies', code);
    await this.tap(new RegExp(`^${code}`), 'radio');
  }

  async chooseDate(fieldLabel: string, day: string) {
    const [year, month] = day.split('-').map(Number);
    await this.tap(new RegExp(`^${fieldLabel}:`));
    await this.getControl('Choose the Year', 'combobox').selectOption(String(year));
    await this.getControl('Choose the Month', 'combobox').selectOption(String(month - 1));
    await this.page.getByRole('grid').locator(`[data-day="${day}"] button`).click();
    await this.tap(/^Use \d/);
  }

  /** Opens the expense form and fills it in, without saving. */
  async enterExpense({ amount, currency, category, merchant }: Record<string, string>) {
    await this.tap('Add expense');
    if (currency) await this.chooseCurrency('Currency', currency);
    await this.fillField('Amount', amount);
    if (category) await this.tap(category, 'radio');
    if (merchant) await this.fillField('Merchant or item', merchant);
  }

  async setExpenseDate(day: string) {
    await this.tap(/^Date:/);
    await this.chooseDate('Paid on', day);
    await this.tap('Done');
  }

  async saveExpense() {
    await this.tap('Save');
    await expect(this.getControl('Overview', 'tab')).toBeVisible();
  }

  async addExpense(fields: Record<string, string>) {
    await this.enterExpense(fields);
    await this.saveExpense();
  }

  async openExpense(title: string) {
    await this.openTab('Expenses');
    await this.tap(new RegExp(`^${title}`));
    await expect(this.getControl('Edit expense', 'heading')).toBeVisible();
  }

  async signIn(email: string, password: string) {
    await this.fillField('E-mail', email);
    await this.fillField('Password', password);
    await this.tap('Sign in');
  }

  async scanFile(file: string | { name: string; mimeType: string; buffer: Buffer }) {
    await this.tap('Scan');
    const fileChooser = this.page.waitForEvent('filechooser');
    await this.tap(/^Choose from library/);
    await (await fileChooser).setFiles(file);
  }

  /** Sets the preview's fault switches. */
  async setSwitches(switches: Record<string, boolean>) {
    await this.page.evaluate((values) => globalThis.setPreviewSwitches(values), switches);
  }

  async restart() {
    await this.page.reload();
  }
}
