// react-native-web always reports a `fontScale` of 1 and ignores `maxFontSizeMultiplier`.
// This module emulates both for the preview: append `#fontScale=2` to its URL.
import { Dimensions, type TextProps } from 'react-native';

const TEXT_SELECTOR = 'body [dir], body [dir] span, body input';

interface Fiber {
  return: Fiber | null;
  memoizedProps: TextProps | null;
}

function getFontScale(): number {
  return Number(new URLSearchParams(location.hash.slice(1)).get('fontScale') ?? 1);
}

/** The scaling props never reach the DOM, so they are read from the element's React fiber. */
function getMaxMultiplier(element: HTMLElement): number {
  const entry = Object.entries(element).find(([key]) => key.startsWith('__reactFiber$'));
  for (let fiber: Fiber | null = entry?.[1]; fiber; fiber = fiber.return) {
    const { allowFontScaling, maxFontSizeMultiplier } = fiber.memoizedProps ?? {};
    if (allowFontScaling === false) return 1;
    if (maxFontSizeMultiplier) return maxFontSizeMultiplier;
  }
  return Number.POSITIVE_INFINITY;
}

function scaleTextElements(): void {
  const elements = [...document.querySelectorAll<HTMLElement>(TEXT_SELECTOR)].filter(
    (element) => getMaxMultiplier(element) > 1,
  );
  for (const { style } of elements) Object.assign(style, { fontSize: '', lineHeight: '' });
  // All reads precede all writes, so that styles are recalculated once.
  const scaledStyles = elements.map((element) => {
    const multiplier = Math.min(getFontScale(), getMaxMultiplier(element));
    const { fontSize, lineHeight } = getComputedStyle(element);
    return {
      fontSize: `calc(${fontSize} * ${multiplier})`,
      lineHeight: `calc(${lineHeight} * ${multiplier})`,
    };
  });
  for (const [index, { style }] of elements.entries()) Object.assign(style, scaledStyles[index]);
}

export function emulateFontScale(): void {
  const observer = new MutationObserver(scaleTextElements);

  function overrideDimensions(): void {
    Object.assign(Dimensions.get('window'), { fontScale: getFontScale() });
  }

  function applyFontScale(): void {
    observer.observe(document.body, { subtree: true, childList: true, attributeFilter: ['class'] });
    scaleTextElements();
    // On `resize`, Dimensions emits `change` only if a stored value differs from the measured one.
    Object.assign(Dimensions.get('window'), { fontScale: 0 });
    window.visualViewport?.dispatchEvent(new Event('resize'));
  }

  Dimensions.addEventListener('change', overrideDimensions);
  window.addEventListener('hashchange', applyFontScale);
  if (getFontScale() !== 1) applyFontScale();
}
