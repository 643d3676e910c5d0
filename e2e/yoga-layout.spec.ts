import { forEachScreen } from './support/screens.ts';
import { expect, test } from './support/test.ts';
import { setFontScale } from './support/text-layout.ts';
import { findYogaDifferences } from './support/yoga-layout.ts';

test.use({ world: 'samples' });
test.slow();

test('every screen has the same layout in Yoga as in CSS, at 100% and 200% text', async ({
  app,
  page,
}) => {
  await forEachScreen(app, 'en', async (screenName) => {
    expect.soft(await findYogaDifferences(page), `${screenName} at 100%`).toEqual([]);
    await setFontScale(page, 2);
    expect.soft(await findYogaDifferences(page), `${screenName} at 200%`).toEqual([]);
    await setFontScale(page, 1);
  });
});
