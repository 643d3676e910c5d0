/** Runs in the browser, so it cannot refer to anything outside itself. */
function serializeVisibleScreen() {
  const LAYOUT_PROPERTY =
    /^(flex|align|justify|min|max|padding|margin|overflow)-|^(width|height|position|top|left|right|bottom)$|-gap$|^border-\w+-width$/;
  const propertyNames = [...getComputedStyle(document.body)].filter((name) =>
    LAYOUT_PROPERTY.test(name),
  );

  function measureUnwrappedText(element) {
    // A native text field has no default width, unlike an input element.
    if (element.tagName === 'INPUT') return { width: 0, height: element.clientHeight };
    const clone = element.cloneNode(true);
    clone.style.cssText += ';position:fixed;width:max-content;min-width:0;max-width:none;padding:0';
    document.body.append(clone);
    const { width, height } = clone.getBoundingClientRect();
    clone.remove();
    return { width, height };
  }

  function serializeElement(element) {
    const { display } = getComputedStyle(element);
    if (display === 'none') return [];
    if (display === 'contents') return [...element.children].flatMap(serializeElement);

    // Unlike getComputedStyle, this does not resolve `auto` and percentages to pixels.
    const styleMap = element.computedStyleMap();
    const { width, height } = element.getBoundingClientRect();
    const isContainer = display.includes('flex');
    return {
      label: element.textContent.slice(0, 40),
      width,
      height,
      style: Object.fromEntries(propertyNames.map((name) => [name, String(styleMap.get(name))])),
      unwrappedSize: isContainer ? null : measureUnwrappedText(element),
      children: isContainer ? [...element.children].flatMap(serializeElement) : [],
    };
  }

  const screens = [...document.querySelectorAll('main, [role=dialog]')];
  return serializeElement(screens.findLast((screen) => screen.clientHeight > 0));
}

/** Returns the layout styles and sizes of the elements of the open dialog, or else of the screen. */
export function readBoxTree(page) {
  return page.evaluate(serializeVisibleScreen);
}
