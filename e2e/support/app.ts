import AxeBuilder from '@axe-core/playwright';
import { expect } from '@playwright/test';

const ACCOUNTS = {
  new: 'New Free account',
  free: 'Returning Free account',
  trial: 'Trial account',
  premium: 'Premium account',
  vip: 'VIP account',
};

/** What a user does on every visit. Roles match only the screen on top, as a user sees it. */
export class App {
  constructor(page, backend, url) {
    this.page = page;
    this.backend = backend;
    this.url = url;
  }

  /** Passes the age gate and signs in. Gives the user's id. */
  async signIn(account = 'new') {
    if (this.page.url() === 'about:blank') await this.page.goto(this.url);
    await this.page.getByRole('checkbox', { name: 'I am 18 or over' }).click();
    await this.tap('Sign in with Google');
    const reply = this.page.waitForResponse('**/auth/google');
    await this.tap(ACCOUNTS[account]);
    const { userId } = await (await reply).json();
    await expect(this.heading('Matches')).toBeVisible();
    return userId;
  }

  button(name) {
    return this.page.getByRole('button', { name, exact: true });
  }

  heading(name) {
    return this.page.getByRole('heading', { name, exact: true });
  }

  card(title) {
    return this.page.getByRole('group', { name: title, exact: true });
  }

  text(text) {
    return this.page.getByText(text).filter({ visible: true });
  }

  /** Presses a button. An open dialog's comes last in the page, and so wins. */
  tap(name) {
    return this.button(name).last().click();
  }

  openMatch(homeSide) {
    return this.page.getByRole('button', { name: new RegExp(`^${homeSide} (v|\\d)`) }).click();
  }

  async chooseLanguage(name) {
    await this.page.getByRole('button', { name: /^Language/ }).click();
    await this.page.getByRole('radio', { name }).click();
  }

  /** Moves the server's clock and the phone's together. Each timer that falls due fires once. */
  async advance(duration, onServer = async () => {}) {
    const before = this.backend.clock.now();
    this.backend.clock.advance(duration);
    await onServer();
    await this.backend.services.changes.caughtUp();
    await this.page.clock.fastForward(this.backend.clock.now() - before);
  }

  /** Runs axe on the open screen in both themes. */
  async expectAccessible() {
    for (const colorScheme of ['dark', 'light']) {
      await this.page.emulateMedia({ colorScheme });
      const { violations } = await new AxeBuilder({ page: this.page }).setLegacyMode().analyze();
      expect(
        violations.map(({ id, nodes }) => [colorScheme, id, nodes.map((node) => node.html)]),
      ).toEqual([]);
    }
  }
}
