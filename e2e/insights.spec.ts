import { storeMatches } from '@fmp/dev/testing/stored-matches';
import { expect, test } from './support/test.ts';

test.beforeEach(async ({ backend }) => {
  await storeMatches(backend.services, [
    { home: 'Yeşilırmak', away: 'Gölbaşı', kickoffAt: '2027-01-09T18:00Z' },
    ...['05', '12', '19', '26'].flatMap((day, week) => [
      { home: 'Yeşilırmak', away: 'İncesu', kickoffAt: `2026-12-${day}T15:00Z`, ft: [2, week % 2] },
      {
        home: 'Çamlıbel',
        away: 'Gölbaşı',
        kickoffAt: `2026-12-${day}T15:00Z`,
        ft: [week, week === 3 ? 0 : 1],
      },
    ]),
  ]);
});

async function openInsights(app, account) {
  await app.signIn(account);
  await app.openMatch('Yeşilırmak');
  await app.tap('Insights');
  await expect(app.text('Yeşilırmak have won their last 4 matches.')).toBeVisible();
}

test('acceptance 12: Turkish reaches every screen and the commentary at once, even offline', async ({
  app,
  context,
  page,
}) => {
  await openInsights(app, 'vip');
  await app.tap('Back');
  await app.tap('Info');
  await expect(app.heading('Table')).toBeVisible();
  await app.tap('Back');
  await app.tap('Back');

  await context.setOffline(true);
  await app.tap('Settings');
  await app.chooseLanguage('Türkçe');

  await expect(app.heading('Ayarlar')).toBeVisible();
  await app.tap('Geri');
  await expect(app.heading('Maçlar')).toBeVisible();
  await page.getByRole('button', { name: /^Yeşilırmak.*18:00$/ }).click();
  await app.tap('İçgörüler');
  await expect(app.text('Yeşilırmak, oynadığı son 4 maçı da kazandı.')).toBeVisible();
  await app.tap('Geri');
  await app.tap('Bilgi');
  await expect(app.heading('Puan durumu')).toBeVisible();
});

test('VIP sees wins and goals scored in green, draws in orange, and the rest in red', async ({
  app,
  page,
}) => {
  await openInsights(app, 'vip');
  const note = page.getByRole('listitem').filter({ hasText: 'Gölbaşı have 1 win' });

  for (const [words, colour] of [
    ['1 win', 'rgb(23, 117, 58)'],
    ['3 goals scored', 'rgb(23, 117, 58)'],
    ['1 draw', 'rgb(168, 84, 0)'],
    ['2 defeats', 'rgb(194, 43, 43)'],
    ['6 conceded', 'rgb(194, 43, 43)'],
  ]) {
    await expect(note.getByText(words, { exact: true })).toHaveCSS('color', colour);
  }
  await expect(app.text('more free match')).toBeHidden();
  await app.expectAccessible();
});

test('other plans read the same notes in one colour, with a way to VIP', async ({ app, page }) => {
  await openInsights(app, 'premium');

  await expect(app.text('1 win')).toHaveCSS('color', 'rgb(18, 26, 23)');
  await page.getByRole('button', { name: /^Coloured commentary/ }).click();
  await expect(app.heading('Plans')).toBeVisible();
});
