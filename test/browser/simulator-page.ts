const named = (name) => ({ name, exact: true });

/** The page as a visitor sees it: the app in its phone, and the panel beside it. */
export class SimulatorPage {
  constructor(page) {
    this.page = page;
    this.app = page.getByRole('main', named('Phone'));
    this.panel = page.getByRole('complementary', named('Simulator'));
    this.spoken = this.panel.getByRole('log', named('Spoken'));
    this.requests = this.panel.getByRole('log', named('Requests'));
  }

  // The app

  control(name, role = 'button') {
    return this.app.getByRole(role, named(name));
  }

  tap(name, role = 'button') {
    return this.control(name, role).click();
  }

  sees(text) {
    return this.app.getByText(text, { exact: true }).filter({ visible: true }).first().waitFor();
  }

  /** `atEachStep` runs before each tap. */
  async onboard({ always = false, atEachStep } = {}) {
    const offer = always ? 'Allow “Always”' : 'Not now';
    for (const name of [
      'Continue',
      'Allow location',
      offer,
      'Allow notifications',
      'Continue',
      'Get started',
    ]) {
      await this.control(name).waitFor();
      await atEachStep?.(name);
      await this.tap(name);
    }
    await this.control('Start').waitFor();
  }

  /** From Home and back to it, with one warning. */
  async recordTrip() {
    await this.tap('Start');
    await this.hears(/^Slippery road in .*\.$/);
    await this.tap('Stop');
    await this.control('Start').waitFor();
  }

  get trips() {
    return this.control(/^(Today|Yesterday)/);
  }

  async turnOnBeta() {
    await this.tap('Settings');
    await this.tap(/^Beta-test/, 'switch');
    await this.tap('Confirm');
    await this.tap('Back');
  }

  // The panel

  press(name) {
    return this.panel.getByRole('button', named(name)).click();
  }

  option(group, name) {
    return this.panel.getByRole('radiogroup', named(group)).getByRole('radio', named(name));
  }

  choose(group, name) {
    return this.option(group, name).check();
  }

  set(name, on) {
    return this.panel.getByRole('checkbox', named(name)).setChecked(on);
  }

  /** A phrase's line holds nothing but its text only once it has played to its end. */
  line(text) {
    return this.spoken.getByText(text, { exact: true });
  }

  hears(text) {
    return this.line(text).first().waitFor();
  }

  /** Has the page itself press Pause when a phrase begins, so that a slow machine cannot miss the moment. */
  async pauseAt(text) {
    const button = await this.panel.getByRole('button', named(/^(Play|Pause)$/)).elementHandle();
    await this.spoken.evaluate(
      (log, [button, text]) =>
        new MutationObserver((_, observer) => {
          if (!log.textContent.includes(text)) return;
          observer.disconnect();
          button.click();
        }).observe(log, { childList: true }),
      [button, text],
    );
  }

  /** Oldest first. */
  async lines() {
    return (await this.spoken.getByRole('paragraph').allTextContents()).reverse();
  }

  /** Each request's method, address and body. */
  sent() {
    return this.requests.locator('pre').allTextContents();
  }

  async load(button, name, content) {
    const [chooser] = await Promise.all([this.page.waitForEvent('filechooser'), this.press(button)]);
    await chooser.setFiles({ name, mimeType: 'application/octet-stream', buffer: Buffer.from(content) });
  }

  /** The simulated time now, or at a line. */
  async timeMs(text) {
    const place = text ? this.line(text).first().locator('..') : this.panel.getByRole('timer');
    return Date.parse(await place.locator('time').getAttribute('datetime'));
  }
}
