import { storeMatches } from '@fmp/dev/testing/stored-matches';
import { updateRatings } from '@fmp/server/features/ratings/update-ratings';
import { pressControl } from './support/controls.ts';
import { expect, test } from './support/test.ts';

const planSetting = (app) => app.page.getByRole('button', { name: /^Your plan/ });

async function openPlans(app) {
  await app.tap('Settings');
  await planSetting(app).click();
}

async function buy(app, button, how = 'Pay') {
  await app.tap(button);
  await app.tap(how);
}

test('acceptance 8: buying Premium opens its markets in an analysis, and VIP ones stay without numbers', async ({
  app,
  page,
  backend,
}) => {
  await storeMatches(backend.services, [
    { home: 'Marés', away: 'São Brás', kickoffAt: '2027-01-09T18:00Z' },
  ]);
  await updateRatings(backend.db);
  await app.signIn();
  await app.openMatch('Marés');
  await app.tap('Analyse');
  await app.tap('Analyse · 1 credit');
  await page.getByRole('tab', { name: 'Goals', exact: true }).click();
  await app.tap('Away goals: locked, part of Premium');
  await expect(app.text('That market is part of Premium and VIP')).toBeVisible();
  await app.expectAccessible();

  const reopened = page.waitForResponse('**/api/analyses/*');
  await buy(app, 'Buy Premium');
  await expect(app.card('Your plan')).toContainText('Premium50 analyses left today');
  await app.tap('Back');

  await expect(app.card('Away goals').getByRole('img', { name: /^Over 0.5 \d+%/ })).toBeVisible();
  await expect(app.button('Home goals: locked, part of VIP')).toBeVisible();
  const numbers = JSON.stringify((await (await reopened).json()).forecasts);
  expect(numbers).toContain('awayGoals');
  expect(numbers).not.toMatch(/homeGoals|resultAndTotal|secondHalfResult/);
});

test('the trial states the price that follows, takes the ads away, and is offered once', async ({
  app,
}) => {
  await pressControl(app, 'Start a Happy Hour');
  await app.signIn();
  await expect(app.text('Happy Hour')).toBeVisible();
  await openPlans(app);
  await expect(app.text('for 3 days, then Premium at €4.99 a month')).toBeVisible();

  await buy(app, 'Try 3 days free');
  await expect(app.card('Your plan')).toContainText(/Premium trial.*Next payment: Tue,? 12 Jan/);
  await app.tap('Back');
  await app.tap('Back');
  await expect(app.button('26 analyses left today')).toBeVisible();
  await expect(app.text('Happy Hour')).toHaveCount(0);

  await pressControl(app, 'Let it lapse');
  await openPlans(app);
  await expect(app.card('Your plan')).toContainText('Free');
  await expect(app.button('Buy Premium')).toBeVisible();
  await expect(app.button('Try 3 days free')).toHaveCount(0);
});

test("a refusal shows the store's error, and a pending payment gives its plan once made", async ({
  app,
}) => {
  await pressControl(app, 'Stop offering the trial');
  await app.signIn();
  await openPlans(app);
  await buy(app, 'Buy VIP', 'Refuse the payment');
  await expect(app.text('Your card was declined.')).toBeVisible();
  await app.tap('Close');
  await expect(app.button('Try 3 days free')).toHaveCount(0);

  await buy(app, 'Buy VIP', 'Leave the payment pending');
  await expect(app.card('Your plan')).toContainText('FreeYour new plan starts once');
  await pressControl(app, 'Pay or renew');
  await app.advance({ seconds: 30 });

  await expect(app.card('Your plan')).toContainText('VIP101 analyses left today');
});

test('a purchase cut short is verified and acknowledged at the next launch, for its buyer only', async ({
  app,
  page,
  backend,
}) => {
  await app.signIn();
  await openPlans(app);
  await buy(app, 'Buy Premium', 'Pay, but tell the app only at its next launch');
  await expect(app.button('Buy Premium')).toBeEnabled();

  await page.reload();

  await expect(app.button('51 analyses left today')).toBeVisible();
  await expect.poll(() => backend.play.all()).toMatchObject([{ isAcknowledged: true }]);
  await app.tap('Settings');
  await app.tap('Sign out');
  await app.tap('Sign out');
  await app.signIn();
  await openPlans(app);
  await app.tap('Restore purchases');
  await expect(app.text('This subscription belongs to another account')).toBeVisible();
});

test('a VIP renewal refreshes the open Filter', async ({ app, page }) => {
  await app.signIn('vip');
  await app.tap('Filter');
  await expect(app.heading('Filter')).toBeVisible();
  await pressControl(app, 'Pay or renew');

  // A poll that falls due leaves with the account's request, and so before its reply.
  let isRenewed = false;
  page.on('response', (response) => {
    isRenewed ||= response.url().endsWith('/api/me');
  });
  const refresh = page.waitForRequest((request) => isRenewed && request.url().includes('/filter'));
  await app.advance({ minutes: 10 });

  expect((await (await refresh).response()).status()).toBeLessThan(400);
});

test('without the server, the last known plan stands for 24 hours', async ({ app, context }) => {
  await app.signIn('vip');
  await app.tap('Settings');
  await expect(planSetting(app)).toContainText('VIP');
  await context.setOffline(true);

  await app.advance({ hours: 23, minutes: 45 });
  await expect(planSetting(app)).toContainText('VIP');
  await app.advance({ minutes: 30 });
  await expect(planSetting(app)).toContainText('Free');
});
