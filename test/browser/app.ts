import { test as base } from '@playwright/test';
import { join } from 'node:path';

export { expect } from '@playwright/test';

/** The app as a player handles it. */
function appOn(page) {
  const control = name =>
    ['button', 'radio', 'tab', 'switch', 'checkbox']
      .map(role => page.getByRole(role, { name, exact: true }))
      .reduce((either, other) => either.or(other))
      .last();
  return {
    control,
    text: words =>
      page
        .locator('#app, [aria-modal]')
        .getByText(words, { exact: true })
        .filter({ visible: true }),
    title: name => page.getByRole('heading', { name, exact: true }),
    readout: page.getByTestId('readout').filter({ visible: true }),
    takeRows: page.getByRole('button', { name: /mean .* cents off$/ }),
    async tap(...names) {
      for (const name of names) {
        await control(name).click();
      }
    },
    async openWithViolin(address) {
      await page.addInitScript({ path: join(__dirname, 'violin.js') });
      await page.goto(address);
    },
    play: notes => page.evaluate(played => window.violin.play(played), notes),
    choose: (group, name) =>
      page
        .getByRole('radiogroup', { name: group })
        .getByRole('radio', { name, exact: true })
        .click(),
  };
}

/** Every test also fails on an error in the page, or a request for anything but the app's own files. */
export const test = base.extend({
  app: async ({ page, context, baseURL }, run) => {
    const faults = [];
    page.on('pageerror', error => faults.push(error.message));
    page.on(
      'console',
      message => message.type() === 'error' && faults.push(message.text()),
    );
    context.on('request', request => {
      const { origin, pathname } = new URL(request.url());
      if (
        origin !== baseURL ||
        request.method() !== 'GET' ||
        !/^\/(assets\/.+)?$/.test(pathname)
      ) {
        faults.push(`Requested ${request.url()}`);
      }
    });
    await run(appOn(page));
    base.expect(faults).toEqual([]);
  },
});
