import { storeMatches } from '@fmp/dev/testing/stored-matches';
import { updateMatch } from '@fmp/dev/testing/update-match';
import { expect, test } from './support/test.ts';

test.use({ viewport: { width: 768, height: 844 } });

/** Opens the app beside the widget preview, signs in as `account` and tracks one live match. */
async function trackLiveMatch(app, account) {
  const [matchId] = await storeMatches(app.backend.services, [
    {
      home: 'Bodø',
      away: 'Nîmes',
      kickoffAt: '2027-01-09T15:00Z',
      status: 'live',
      minute: 10,
      nowHome: 0,
      nowAway: 0,
    },
  ]);
  await app.page.goto(`${app.url}?widget`);
  await app.signIn(account);
  await Promise.all([app.page.waitForResponse('**/api/tracked/*'), app.tap('Track Bodø v Nîmes')]);
  return { matchId, widget: app.page.getByRole('complementary', { name: 'Widget preview' }) };
}

test('the widget shows a new score after a poll', async ({ app, backend }) => {
  const { matchId, widget } = await trackLiveMatch(app, 'premium');

  await updateMatch(backend.services, matchId, { nowHome: 1, minute: 11 });

  const row = widget.getByRole('link', { name: 'Bodø 1, Nîmes 0, Minute 11' });
  await expect(async () => {
    await app.advance({ seconds: 30 });
    await expect(row).toBeVisible({ timeout: 2000 });
  }).toPass();
});

test('tapping a widget row opens its match', async ({ app }) => {
  const { widget } = await trackLiveMatch(app, 'premium');

  await widget.getByRole('link', { name: 'Bodø 0, Nîmes 0, Minute 10' }).click();

  await expect(app.heading('Bodø 0, Nîmes 0, Minute 10')).toBeVisible();
});

test('signing out clears the widget', async ({ app }) => {
  const { widget } = await trackLiveMatch(app, 'premium');
  await expect(widget).toContainText('Bodø');

  for (const name of ['Settings', 'Sign out', 'Sign out']) await app.tap(name);

  await expect(widget).toHaveText('Match Probability');
});

test('the widget marks its scores as stale after 5 minutes offline', async ({ app, context }) => {
  const { widget } = await trackLiveMatch(app, 'premium');
  await expect(widget).toContainText('As of 9 Jan');

  await context.setOffline(true);
  await app.advance({ minutes: 6 });

  await expect(widget).toContainText('Not updated since 9 Jan');
});

test('the widget hides its matches when the trial ends offline', async ({ app, context }) => {
  const { widget } = await trackLiveMatch(app, 'trial');
  await expect(widget).toContainText('Bodø');

  await context.setOffline(true);
  await app.advance({ days: 3, minutes: 5 });

  await expect(widget).not.toContainText('Bodø');
});

test("a Free user's locked widget opens the plans", async ({ app }) => {
  const { widget } = await trackLiveMatch(app, 'new');

  await widget.getByRole('link', { name: 'plans' }).click();

  await expect(app.heading('Plans')).toBeVisible();
});

test("the widget follows the app's language", async ({ app }) => {
  const { widget } = await trackLiveMatch(app, 'new');

  await app.tap('Settings');
  await app.chooseLanguage('Español');

  await expect(widget).toContainText('Toca para ver los planes');
});
