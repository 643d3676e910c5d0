/** Sets the system font scale that `dev/web/font-scale.ts` emulates. */
export function setFontScale(page, fontScale) {
  return page.evaluate(
    (hash) =>
      new Promise((resolve) => {
        addEventListener('hashchange', () => requestAnimationFrame(resolve), { once: true });
        location.hash = hash;
      }),
    `fontScale=${fontScale}`,
  );
}

/** Lists the visible words that break across lines, are clipped or overlap another word. */
export function findTextLayoutErrors(page) {
  return page.evaluate(() => {
    const TOLERANCE_PX = 1;
    const WORD_PATTERN = /[\p{L}\p{N}%:.,′’]+/gu;

    /** From the nearest block up to the scroll container, inclusive, or else to the root. */
    function getAncestors(element) {
      const isLast = !element.parentElement || getComputedStyle(element).overflow.includes('auto');
      return isLast ? [element] : [element, ...getAncestors(element.parentElement)];
    }

    function* getWords(root) {
      const walker = document.createTreeWalker(root, NodeFilter.SHOW_TEXT);
      for (let node = walker.nextNode(); node; node = walker.nextNode()) {
        if (
          !node.parentElement.checkVisibility({ opacityProperty: true, visibilityProperty: true })
        )
          continue;
        const ancestors = getAncestors(node.parentElement.closest('div, body'));
        for (const { 0: text, index } of node.data.matchAll(WORD_PATTERN)) {
          const range = new Range();
          range.setStart(node, index);
          range.setEnd(node, index + text.length);
          const rects = [...range.getClientRects()].filter(({ width }) => width > 0);
          if (rects.length > 0) yield { text, ancestors, rect: rects[0], lineCount: rects.length };
        }
      }
    }

    // A phone also clips text to its own box, which is the first ancestor.
    function isClipped({ rect, ancestors }) {
      const middleY = (rect.top + rect.bottom) / 2;
      return ancestors.some((ancestor, index) => {
        const { overflowX, overflowY } = getComputedStyle(ancestor);
        const { left, right, top, bottom } = ancestor.getBoundingClientRect();
        const isOutsideX = rect.left < left - TOLERANCE_PX || rect.right > right + TOLERANCE_PX;
        const isOutsideY = middleY < top || middleY > bottom;
        return (
          (isOutsideX && (overflowX === 'hidden' || index === 0 || ancestor === document.body)) ||
          (isOutsideY && overflowY === 'hidden')
        );
      });
    }

    function isOverlapping(a, b) {
      if (a === b || a.ancestors.at(-1) !== b.ancestors.at(-1)) return false;
      const width = Math.min(a.rect.right, b.rect.right) - Math.max(a.rect.left, b.rect.left);
      const height = Math.min(a.rect.bottom, b.rect.bottom) - Math.max(a.rect.top, b.rect.top);
      return width > TOLERANCE_PX && height > a.rect.height / 3;
    }

    const words = [...getWords(document.querySelector('[role=dialog]') ?? document.body)];
    return words.flatMap((word) => {
      if (word.lineCount > 1) return `"${word.text}" breaks across lines`;
      if (isClipped(word)) return `"${word.text}" is clipped`;
      const otherWord = words.find((candidate) => isOverlapping(word, candidate));
      return otherWord ? `"${word.text}" overlaps "${otherWord.text}"` : [];
    });
  });
}
