import { storeMatches } from '@fmp/dev/testing/stored-matches';
import { updateRatings } from '@fmp/server/features/ratings/update-ratings';
import { expect, test } from './support/test.ts';
import { findTextLayoutErrors } from './support/text-layout.ts';
import { getTranslationFunction } from './support/translator.ts';

test.use({ viewport: { width: 320, height: 640 } });

test.beforeEach(async ({ app, page, backend }) => {
  await storeMatches(backend.services, [
    { home: 'Leeds', away: 'Wolverhampton', kickoffAt: '2027-01-02T15:00Z', ft: [1, 1] },
    { home: 'Leeds', away: 'Derby', kickoffAt: '2027-01-09T18:00Z' },
  ]);
  await updateRatings(backend.db);
  await page.goto(app.url);
  await page.getByRole('checkbox').click();
  await page.getByRole('button', { name: 'Google' }).click();
  await app.tap('New Free account');
  await page.getByRole('button', { name: /^Leeds/ }).click();
});

async function submitAnalysis(app, t) {
  await app.tap(t('analysis:analyse'));
  await app.tap(t('analysis:input.spendCredit'));
}

/** The bounds of the text itself, which can be narrower than its element. */
function getTextBounds(locator) {
  return locator.evaluate((element) => {
    const range = new Range();
    range.selectNodeContents(element);
    return range.getBoundingClientRect().toJSON();
  });
}

test('a long opponent name stays whole in the analysis input', async ({ app, page }) => {
  await app.tap('Analyse');
  await expect(app.text('Wolverhampton')).toBeVisible();

  expect(await findTextLayoutErrors(page)).toEqual([]);
});

test.describe('in Spanish, which has a space before the percent sign', () => {
  test.use({ locale: 'es' });

  test('the home and draw percentages have a gap between them', async ({ app }) => {
    await submitAnalysis(app, getTranslationFunction('es'));

    const percentages = app.card('Resultado del partido').getByText(/^\d+\s%$/);
    const homeBounds = await getTextBounds(percentages.nth(0));
    const drawBounds = await getTextBounds(percentages.nth(1));
    expect(drawBounds.left - homeBounds.right).toBeGreaterThan(16);
  });
});

test.describe('in Turkish, whose outcome labels wrap', () => {
  test.use({ locale: 'tr' });

  test('adjacent labels have a gap between them', async ({ app }) => {
    await submitAnalysis(app, getTranslationFunction('tr'));

    const firstBox = await app.text(/^Ev sahibi veya beraberlik$/).boundingBox();
    const secondBox = await app.text(/^Ev sahibi veya deplasman$/).boundingBox();
    expect(secondBox.y).toBeGreaterThan(firstBox.y + firstBox.height);
  });
});

for (const locale of ['es', 'pt']) {
  test.describe(locale, () => {
    test.use({ locale });

    test("a match's actions stay in one row with tracking and a reminder on", async ({ app }) => {
      const t = getTranslationFunction(locale);
      await app.tap(t('tracking:track.short'));
      await app.tap(t('reminders:remind'));
      await app.tap('Allow');
      await expect(app.button(t('reminders:isSet'))).toBeVisible();

      const firstBox = await app.button(t('tracking:untrack.short')).boundingBox();
      const lastBox = await app.button(t('insights:title')).boundingBox();
      expect(lastBox.y).toBe(firstBox.y);
    });
  });
}
