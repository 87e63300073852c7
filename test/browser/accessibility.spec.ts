import AxeBuilder from '@axe-core/playwright';
import { expect, test } from './app';
import { tour } from './tour';

for (const colorScheme of ['dark', 'light']) {
  test(`axe finds nothing on any screen, and none makes a request: ${colorScheme}`, async ({
    page,
    app,
  }) => {
    test.slow();
    const found = [];
    await page.emulateMedia({ colorScheme });
    await tour(page, app, async screen => {
      const { violations } = await new AxeBuilder({ page }).analyze();
      found.push(
        ...violations.map(
          ({ id, nodes }) => `${screen}: ${id}: ${nodes[0].html}`,
        ),
      );
    });
    expect(found).toEqual([]);
  });
}

for (const [opener, title, ...way] of [
  [/^Adjust A4/, 'A4 reference'],
  ['Delete all takes', 'Delete all takes?', 'Settings'],
]) {
  test(`"${title}" takes the focus and gives it back`, async ({
    page,
    app,
  }) => {
    const dialog = page.getByRole('dialog', { name: title });
    await page.goto('/');
    await app.tap(...way);
    await app.control(opener).press('Enter');
    await expect(dialog.locator(':focus')).toHaveRole('button');
    await page.keyboard.press('Escape');
    await expect(dialog).toBeHidden();
    await expect(app.control(opener)).toBeFocused();
  });
}
