import { storeMatches } from '@fmp/dev/testing/stored-matches';
import { updateMatch } from '@fmp/dev/testing/update-match';
import { expect, test } from './support/test.ts';

/** It is 15:10. */
async function openMatchAt(app, time) {
  const [id] = await storeMatches(app.backend.services, [
    { home: 'Bodø', away: 'Tromsø', kickoffAt: `2027-01-09T${time}Z` },
  ]);
  await app.signIn();
  await app.openMatch('Bodø');
  return id;
}

async function setReminder(app) {
  const id = await openMatchAt(app, '17:00');
  await app.tap('Remind');
  await app.tap('Allow');
  await expect(app.text('Reminder set for 16:45')).toBeVisible();
  return id;
}

const advanceTo = (app, time) =>
  app.advance(new Date(`2027-01-09T${time}Z`) - app.backend.clock.now());

/** A notification would cover the screen, and so take this tap. */
async function expectSilenceUntil(app, time, control) {
  await advanceTo(app, time);
  await app.button(control).click({ trial: true });
  expect(await app.page.getByRole('dialog').count()).toBe(0);
}

test('acceptance 11: with permission denied, a hint appears and no reminder is stored', async ({
  app,
  page,
}) => {
  await openMatchAt(app, '17:00');
  await app.tap('Remind');
  await app.tap('Don’t allow');

  await expect(app.text('Allow notifications for this app in your phone’s settings')).toBeVisible();
  await app.expectAccessible();
  await page.reload();
  await app.openMatch('Bodø');
  await app.tap('Remind');
  await expect(app.heading('Notifications are off')).toBeVisible();
  await app.tap('Open settings');
  await app.tap('Allow');
  await expectSilenceUntil(app, '16:50', 'Remind');
});

test('a reminder outlives a restart, fires once, and opens its match', async ({ app, page }) => {
  await setReminder(app);
  await page.reload();
  await expect(app.heading('Matches')).toBeVisible();

  await expectSilenceUntil(app, '16:40', 'Settings');
  await advanceTo(app, '16:45');
  await expect(app.text('Bodø v Tromsø Kick-off is at 17:00')).toBeVisible();
  await app.tap('Open');
  await expect(page.getByRole('heading', { name: /^Bodø v Tromsø, 17:00/ })).toBeVisible();

  await page.reload();
  await expect(app.heading('Matches')).toBeVisible();
  await expectSilenceUntil(app, '16:55', 'Settings');
});

test('a reminder follows a new kick-off, lead time and language', async ({
  app,
  page,
  backend,
}) => {
  const id = await setReminder(app);
  await app.advance({ minutes: 5 }, () =>
    updateMatch(backend.services, id, { kickoffAt: new Date('2027-01-09T19:00Z') }),
  );
  await expect(page.getByRole('heading', { name: /19:00/ })).toBeVisible();
  await app.tap('Back');
  await app.tap('Settings');
  await page.getByRole('button', { name: /^Kick-off reminder/ }).click();
  await page.getByRole('radio', { name: '5 minutes before', exact: true }).click();
  await app.chooseLanguage('Türkçe');

  await expectSilenceUntil(app, '18:50', 'Geri');
  await advanceTo(app, '18:55');
  await expect(app.text('Bodø – Tromsø Başlama saati: 19:00')).toBeVisible();
});

test('a postponement cancels a reminder, whichever screen is open', async ({ app, backend }) => {
  const id = await setReminder(app);
  await app.tap('Back');

  await app.advance({ minutes: 5 }, () =>
    updateMatch(backend.services, id, { status: 'postponed' }),
  );

  await expect(app.text('Reminder removed. Bodø v Tromsø, Postponed')).toBeVisible();
  await expectSilenceUntil(app, '16:50', 'Settings');
});

test('a second tap cancels a reminder', async ({ app }) => {
  await setReminder(app);
  await app.tap('Reminder on');

  await expectSilenceUntil(app, '16:50', 'Remind');
});

test('signing out leaves no reminder for the next user', async ({ app }) => {
  await setReminder(app);
  for (const name of ['Back', 'Settings', 'Sign out', 'Sign out']) await app.tap(name);
  await app.signIn('premium');
  await app.openMatch('Bodø');

  await expectSilenceUntil(app, '16:50', 'Remind');
});

test('a time that has passed is refused before permission is asked', async ({ app }) => {
  await openMatchAt(app, '15:20');
  await app.tap('Remind');

  await expect(app.text('It is too late for a reminder 15 minutes before kick-off.')).toBeVisible();
  await expectSilenceUntil(app, '15:15', 'Remind');
});

test('without exact alarms a reminder is set, with a note that it may be late', async ({ app }) => {
  await openMatchAt(app, '17:00');
  await app.tap('Remind');
  await app.tap('Allow, but no exact alarms');

  await expect(app.heading('This reminder may be late')).toBeVisible();
  await advanceTo(app, '16:45');
  await expect(app.text('Kick-off is at 17:00')).toBeVisible();
});
