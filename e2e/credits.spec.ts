import { storeMatches } from '@fmp/dev/testing/stored-matches';
import { sendCallback, watchVideo } from '@fmp/dev/testing/videos';
import { pressControl } from './support/controls.ts';
import { expect, test } from './support/test.ts';

async function watch(app, how) {
  await app.tap('Watch a video');
  await app.tap(how);
}

test('acceptance 2: with no credits, Analyse opens Get credits', async ({ app, backend }) => {
  await storeMatches(backend.services, [
    { home: 'Marés', away: 'São Brás', kickoffAt: '2027-01-09T18:00Z' },
  ]);
  await backend.signIn({ googleSub: 'ready-free', credits: 0 });
  await app.signIn('free');
  await expect(app.button('0 credits')).toBeVisible();
  await app.openMatch('Marés');

  await app.tap('Analyse');

  await expect(app.heading('Get credits')).toBeVisible();
  await watch(app, 'Watch to the end');
  await expect(app.text('1/10')).toBeVisible();
  await app.tap('Back');
  await app.tap('Analyse');
  await expect(app.button('Analyse · 1 credit')).toBeVisible();
});

test('acceptance 3: in a Happy Hour worth 3, a video adds 3 credits and counts once', async ({
  app,
  page,
}) => {
  await pressControl(app, 'Start a Happy Hour');
  await app.signIn();
  await page.getByRole('button', { name: /^Happy Hour · 3 credits a video \d\d min/ }).click();

  await watch(app, 'Watch to the end');

  await expect(app.text('3 credits added')).toBeVisible();
  await expect(app.text('4 credits')).toBeVisible();
  await expect(app.card('Videos watched today')).toContainText(/1\/10.*Credits per video3/);
  await app.expectAccessible();
  await app.advance({ hours: 1 });
  await expect(app.text('Happy Hour')).toHaveCount(0);
});

test('acceptance 4: after 10 videos, Watch is disabled until midnight', async ({
  app,
  backend,
}) => {
  const user = await backend.signIn({ googleSub: 'ready-free', timeZone: 'Europe/London' });
  for (let video = 0; video < 10; video++)
    await sendCallback(backend, await watchVideo(backend, user));
  await app.signIn('free');

  await app.tap('11 credits');

  await expect(app.card('Videos watched today')).toContainText(/10\/10.*Resets in8 h \d\d min/);
  await expect(app.button('Watch a video')).toBeDisabled();
  await app.advance({ hours: 8, minutes: 40 });
  await expect(app.card('Videos watched today')).toContainText(/Resets in\d+ min/);
  await expect(app.button('Watch a video')).toBeDisabled();
  await expect(async () => {
    await app.advance({ minutes: 10 });
    await expect(app.button('Watch a video')).toBeEnabled({ timeout: 5000 });
  }).toPass();
  await expect(app.text(/^0\/10/)).toBeVisible();
});

test('a skipped video counts for nothing, and an unconfirmed one pays when it is confirmed', async ({
  app,
  page,
}) => {
  await app.signIn();
  await app.tap('1 credit');
  await watch(app, 'Skip the video');
  await expect(app.text('it did not count')).toBeVisible();

  await watch(app, 'Watch, and confirm 30 seconds late');
  await expect(app.text('Confirming your reward')).toBeVisible();
  await app.advance({ seconds: 11 });
  await expect(page.getByRole('alert')).toContainText('Reward not confirmed');
  await expect(app.text('0/10')).toBeVisible();
  await app.advance({ seconds: 20 });

  await expect(app.text('2 credits')).toBeVisible();
  await expect(app.text('1/10')).toBeVisible();
});

test('offline, neither Watch nor Buy can be pressed', async ({ app, page, context }) => {
  await app.signIn();
  await app.tap('1 credit');
  await page.getByRole('button', { name: /^See plans/ }).click();
  await expect(app.button('Buy VIP')).toBeEnabled();

  await context.setOffline(true);

  await expect(app.button('Buy VIP')).toBeDisabled();
  await app.tap('Back');
  await expect(app.button('Watch a video')).toBeDisabled();
});
