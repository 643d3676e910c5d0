import { createRequire } from 'node:module';

// The app's package is CommonJS, so Node cannot import its exports by name.
const { catalogues, createTranslator } = createRequire(import.meta.url)(
  '../../apps/mobile/src/i18n/translator.ts',
);

/** A catalogue key, an unfilled placeholder, a markup tag or a stringified missing value. */
const RAW_TEXT_PATTERN = /\b[a-z]{2,}[._:][a-z]{2}\w*|{{\w*|<\/?[a-z]+>|\b(undefined|NaN)\b/g;

export function getTranslationFunction(locale) {
  return createTranslator(locale).t;
}

function getWords(node) {
  if (typeof node !== 'string') return Object.values(node).flatMap(getWords);
  return node.replace(/{{\w+}}|<\/?\w+>/g, ' ').match(/\p{L}{4,}/gu) ?? [];
}

/** Lists raw keys, and words that only the English catalogue has, in the page's text and labels. */
export async function findUntranslatedText(page, locale) {
  const pageText = await page.evaluate(() => {
    const appName = document.title;
    const labels = [...document.querySelectorAll('[aria-label]')].map(({ ariaLabel }) => ariaLabel);
    return [document.body.innerText, ...labels].join('\n').replaceAll(appName, '');
  });
  const englishWords = new Set(getWords(catalogues.en));
  const localWords = new Set(getWords(catalogues[locale]));
  return [
    ...(pageText.match(RAW_TEXT_PATTERN) ?? []),
    ...getWords(pageText).filter((word) => englishWords.has(word) && !localWords.has(word)),
  ];
}
