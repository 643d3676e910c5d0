import { expect, test } from './support/test.ts';

test('signing in needs the age confirmation, and a failure offers a retry', async ({
  app,
  page,
}) => {
  await page.goto(app.url);
  await expect(app.button('Sign in with Google')).toBeDisabled();
  await page.getByRole('checkbox').click();
  await app.tap('Sign in with Google');
  await app.tap('Make sign-in fail');

  await expect(page.getByRole('alert')).toHaveText('Google sign-in did not work. Try again.');
  await app.expectAccessible();
  await app.tap('Retry');
  await app.tap('New Free account');
  await expect(app.button('1 credit')).toBeVisible();
});

test('the session and the language outlast a restart and an expired token', async ({
  app,
  page,
  backend,
}) => {
  const id = await app.signIn();
  await app.tap('Settings');
  await app.chooseLanguage('Français');
  await expect(app.heading('Réglages')).toBeVisible();
  await app.expectAccessible();
  await expect.poll(async () => (await backend.db.orm.public.User.first({ id })).locale).toBe('fr');

  await app.advance({ hours: 1 });
  await page.reload();

  await expect(app.text('Aucun match ce jour-là')).toBeVisible();
  await expect
    .poll(
      async () => (await backend.db.orm.public.Session.where({ userId: id }).first()).generation,
    )
    .toBe(2);
});

test('signing out ends the session, and the next user sees nothing of the last', async ({
  app,
  backend,
}) => {
  const userId = await app.signIn('vip');
  await expect(app.button('101 analyses left today')).toBeVisible();
  await app.tap('Settings');
  await app.tap('Sign out');
  await app.tap('Sign out');

  await expect.poll(() => backend.db.orm.public.Session.where({ userId }).first()).toBeNull();
  await app.signIn('new');
  await expect(app.button('1 credit')).toBeVisible();
});
