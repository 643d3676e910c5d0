import { forEachScreen } from './support/screens.ts';
import { expect, test } from './support/test.ts';
import { findTextLayoutErrors, setFontScale } from './support/text-layout.ts';
import { findUntranslatedText } from './support/translator.ts';

const LANGUAGE_TAGS = ['en-GB', 'tr-TR', 'es-ES', 'fr-FR', 'it-IT', 'pt-BR'];

test.use({ world: 'samples' });
test.slow();

test('axe finds no violation on any screen in either theme', async ({ app }) => {
  await forEachScreen(app, 'en', () => app.expectAccessible());
});

for (const languageTag of LANGUAGE_TAGS) {
  test.describe(languageTag, () => {
    test.use({ locale: languageTag, viewport: { width: 320, height: 640 } });

    test('every screen is translated, and fits 320 px at 100% and 200% text', async ({
      app,
      page,
    }) => {
      const locale = languageTag.slice(0, 2);
      await forEachScreen(app, locale, async (screenName) => {
        expect.soft(await findUntranslatedText(page, locale), screenName).toEqual([]);
        expect.soft(await findTextLayoutErrors(page), `${screenName} at 100%`).toEqual([]);
        await setFontScale(page, 2);
        expect.soft(await findTextLayoutErrors(page), `${screenName} at 200%`).toEqual([]);
        await setFontScale(page, 1);
      });
    });
  });
}
