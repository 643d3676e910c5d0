import { isInPlay, listMatches } from '@fmp/contract/matches';
import { trackMatch } from '@fmp/contract/tracking';
import { grantPlan } from '@fmp/dev/stand-ins/ready-accounts';
import { TEST_NOW } from '@fmp/dev/testing/test-clock';
import { expect, test } from '@playwright/test';
import { pressControl } from './controls.ts';
import { getTranslationFunction } from './translator.ts';

/** Its sample feed has line-ups, statistics and squads. */
const LEAGUE_NAME = 'División de la Meseta';

/** Creates a Free account that tracks one live, one finished and one scheduled sample match. */
async function seedAccount(backend) {
  const user = await backend.signIn({ googleSub: 'ready-free', credits: 5 });
  const { leagues, matches } = await user.call(listMatches, {
    query: { date: TEST_NOW.slice(0, 10) },
  });
  const league = leagues.find(({ name }) => name === LEAGUE_NAME);
  const liveMatch = matches.find((match) => match.league === league.id && isInPlay(match));
  const otherMatches = ['ft', 'scheduled'].map((status) =>
    matches.find((match) => match.status === status),
  );
  for (const { id } of [liveMatch, ...otherMatches])
    await user.call(trackMatch, { params: { id } });
  return { userId: user.id, liveMatch };
}

/** Clicks the first element whose accessible name contains `name`. */
function click({ page }, role, name) {
  return page.getByRole(role, { name }).first().click();
}

async function* visitTabs({ page }, screenName) {
  const tabs = page.getByRole('tablist').first().getByRole('tab');
  await expect(tabs.first()).toBeVisible();
  for (const [index, tab] of (await tabs.all()).entries()) {
    await tab.click();
    yield `${screenName}, tab ${index + 1}`;
  }
}

async function* visitDialog(app, buttonName, dialogName) {
  await click(app, 'button', buttonName);
  await expect(app.page.getByRole('dialog')).toBeVisible();
  yield dialogName;
  await app.page.keyboard.press('Escape');
}

async function* visitScreen(app, t, buttonName, screenName) {
  await click(app, 'button', buttonName);
  yield screenName;
  await app.tap(t('back'));
}

async function* visitSignIn(app, t) {
  await app.page.goto(app.url);
  await click(app, 'checkbox', t('account:signIn.adult'));
  yield 'Sign-in';
  await app.tap(t('account:signIn.google'));
  await app.tap('Returning Free account');
}

async function* visitMatchList(app, t) {
  await expect(app.text(t('credits:happyHour'))).toBeVisible();
  yield 'Matches';
  yield* visitDialog(app, t('calendar.title'), 'Calendar');
  const trackLabel = new RegExp(`^${t('tracking:track.long', { home: '.+', away: '.+' })}$`);
  yield* visitDialog(app, trackLabel, 'Tracking limit');
  // This footer moves while the list measures the rows above it, so a pointer click can miss.
  await app.page.getByRole('button', { name: t('analysis:typed.title') }).dispatchEvent('click');
  yield 'Manual input';
  await app.tap(t('back'));
  yield* visitScreen(app, t, t('matches:filter'), 'Locked Filter');
  await click(app, 'button', t('record:link.title'));
  yield* visitDialog(app, t('record:market'), 'Market picker');
  yield* visitTabs(app, 'Scorecard');
  await app.tap(t('back'));
}

async function* visitAccount(app, t) {
  yield* visitScreen(app, t, t('credits:happyHour'), 'Get credits');
  await app.tap(t('account:settings.title'));
  yield 'Settings';
  yield* visitDialog(app, t('legal:deletion.action'), 'Account deletion');
  yield* visitScreen(app, t, t('plans:yours'), 'Plans');
  await app.tap(t('back'));
}

async function* visitLeagues(app, t) {
  await click(app, 'tab', t('matches:sections.leagues'));
  yield 'Leagues';
  await app.page.getByRole('searchbox').fill(LEAGUE_NAME);
  await click(app, 'link', LEAGUE_NAME);
  await click(app, 'tab', t('leagues:long.form'));
  yield 'League form';
  await click(app, 'tab', t('leagues:views.scorers'));
  yield 'Top scorers';
  await app.tap(t('back'));
}

async function* visitAnalysis(app, t, engine, odds = []) {
  await app.tap(t('analysis:analyse'));
  await click(app, 'tab', t(`analysis:engine.${engine}`));
  yield `Analysis input (${engine})`;
  for (const [index, price] of odds.entries())
    await app.page.getByRole('textbox').nth(index).fill(price);
  await app.page.getByRole('button').last().click();
  await expect(app.page.getByRole('tab', { name: t('analysis:group.halves') })).toBeVisible();
  yield* visitTabs(app, `Analysis result (${engine})`);
  await app.tap(t('back'));
  await app.tap(t('back'));
}

async function* visitMatch(app, t, match) {
  await click(app, 'tab', t('matches:sections.tracked'));
  yield 'Tracked';
  await app.openMatch(match.home.name);
  yield* visitAnalysis(app, t, 'stat');
  await expect(app.card(t('detail:chances.now'))).toBeVisible();
  yield* visitTabs(app, 'Match');
  await app.tap(t('info:title'));
  yield* visitTabs(app, 'Info');
  await app.tap(t('back'));
  await app.tap(t('back'));
  yield* visitScreen(app, t, t('analysis:past.title'), 'Past analyses');
}

async function* visitVipScreens(app, t, match) {
  yield* visitScreen(app, t, t('matches:filter'), 'Filter');
  await app.openMatch(match.home.name);
  await app.tap(t('insights:title'));
  yield 'Insights';
  await app.tap(t('back'));
  yield* visitAnalysis(app, t, 'compare', ['2', '3.5', '4']);
}

async function* visitAllScreens(app, t) {
  const { userId, liveMatch } = await seedAccount(app.backend);
  await pressControl(app, 'Start a Happy Hour');
  yield* visitSignIn(app, t);
  yield* visitMatchList(app, t);
  yield* visitAccount(app, t);
  yield* visitLeagues(app, t);
  yield* visitMatch(app, t, liveMatch);

  await app.advance({ minutes: 10 }, () => grantPlan(app.backend.services, userId, 'vip'));
  await expect(app.button(t('analysesLeft', { count: 104 }))).toBeVisible();
  yield* visitVipScreens(app, t, liveMatch);
}

/**
 * Opens every screen of the sample world, and calls `onScreen` with its name once it has loaded.
 * `locale` must be the browser's language.
 */
export async function forEachScreen(app, locale, onScreen) {
  for await (const screenName of visitAllScreens(app, getTranslationFunction(locale))) {
    await expect(app.page.getByRole('progressbar')).toHaveCount(0);
    await test.step(screenName, () => onScreen(screenName));
  }
}
