import { getAccount } from '@fmp/contract/account';
import { expect, test } from './support/test.ts';

test('deleting asks first and signs out everywhere, and signing in offers to call it off', async ({
  app,
  page,
  backend,
}) => {
  const tablet = await backend.signIn({ googleSub: 'ready-free', credits: 4 });
  await app.signIn('free');
  await app.tap('Settings');
  await expect(app.card('Legal')).toContainText('gives no advice, handles no money');
  await app.tap('Delete account');
  await expect(app.text('the store keeps billing')).toBeVisible();
  await app.expectAccessible();

  await app.tap('Delete account');

  await page.getByRole('checkbox').click();
  await expect(tablet.call(getAccount)).rejects.toMatchObject({ status: 401 });
  await app.tap('Sign in with Google');
  await app.tap('Returning Free account');
  await app.tap('Keep my account');
  await expect(app.button('4 credits')).toBeVisible();
});

test("Settings opens the privacy page in the app's language", async ({ app, page, context }) => {
  await app.signIn();
  await app.tap('Settings');
  await app.chooseLanguage('Türkçe');

  const opened = context.waitForEvent('page');
  await page.getByRole('link', { name: 'Gizlilik politikası' }).click();

  await expect((await opened).getByRole('heading', { level: 1 })).toHaveText('Gizlilik politikası');
});

test('the web page deletes an account after a sign-in and a confirmation', async ({
  app,
  page,
  backend,
}) => {
  const phone = await backend.signIn({ googleSub: 'ready-free' });
  await page.goto(`${app.url}api/delete-account`);
  await app.tap('Sign in as the returning Free account');
  await expect(app.button('Delete my account')).toBeVisible();
  await app.expectAccessible();
  await phone.call(getAccount);

  await app.tap('Delete my account');

  await expect(page.getByRole('status')).toContainText('Request received');
  await expect(phone.call(getAccount)).rejects.toMatchObject({ status: 401 });
});
