import axe from 'axe-core';

/** Runs in the page. Lists text that is cut off or outside the screen, and targets under 44 points. */
function findLayoutProblems() {
  const problems = [];
  const listAncestors = (element) =>
    element.parentElement ? [element.parentElement, ...listAncestors(element.parentElement)] : [];
  const isShown = (element) =>
    element.checkVisibility({ opacityProperty: true, visibilityProperty: true }) &&
    element.getBoundingClientRect().width > 0 &&
    !element.closest('[aria-hidden=true] [data-testid=screen]');

  for (const element of [...document.querySelectorAll('[dir=auto]')].filter(isShown)) {
    const text = element.textContent.trim();
    if (!/\w/.test(text)) continue;
    const isInHorizontalScroller = listAncestors(element).some(
      (ancestor) => getComputedStyle(ancestor).overflowX === 'auto',
    );
    const { left, right } = element.getBoundingClientRect();
    if (
      element.scrollWidth > element.clientWidth + 1 ||
      (element.style.webkitLineClamp && element.scrollHeight > element.clientHeight + 2)
    )
      problems.push(`Clipped: ${text}`);
    if (!isInHorizontalScroller && (left < -2 || right > innerWidth + 2))
      problems.push(`Off screen: ${text}`);

    const node = element.firstChild;
    for (const word of node?.nodeType === Node.TEXT_NODE
      ? node.data.matchAll(/[\w%:]{2,14}/g)
      : []) {
      const range = new Range();
      range.setStart(node, word.index);
      range.setEnd(node, word.index + word[0].length);
      if (range.getClientRects().length > 1 && !text.includes('://'))
        problems.push(`Broken word: ${word[0]} in ${text}`);
    }
  }
  for (const element of [
    ...document.querySelectorAll(
      'button, [role=tab], [role=radio], [role=checkbox], [role=link], select',
    ),
  ].filter(isShown)) {
    const { width, height } = element.getBoundingClientRect();
    if (Math.min(width, height) < 43.5) problems.push(`Small target: ${element.ariaLabel}`);
  }
  return problems;
}

export async function auditLayout(page) {
  return page.evaluate(findLayoutProblems);
}

export async function auditAccessibility(page) {
  await page.evaluate(axe.source);
  const { violations } = await page.evaluate(() => window.axe.run({ resultTypes: ['violations'] }));
  return violations
    .filter(({ impact }) => ['serious', 'critical'].includes(impact))
    .map(({ id, nodes }) => `${id}: ${nodes[0].html.slice(0, 200)}`);
}

/** A browser has no system text size, so this enlarges text as a phone's largest setting would. */
export function enlargeText(page) {
  return page.addInitScript(() => {
    const scaleElements = () => {
      for (const element of document.querySelectorAll('[dir=auto]:not([data-scaled])')) {
        const { fontSize, lineHeight, fontFamily } = getComputedStyle(element);
        element.dataset.scaled = '';
        // Icons and badge initials do not scale on a phone.
        if (fontFamily.includes('ionicons') || element.previousElementSibling?.tagName === 'svg')
          continue;
        const isDisplayType = /BebasNeue|Oxanium|Montserrat/.test(fontFamily);
        const factor = isDisplayType ? Math.min(screen.width / 300, 1.3) : 2;
        element.style.lineHeight = `${parseFloat(lineHeight) * factor}px`;
        element.style.fontSize = `${parseFloat(fontSize) * factor}px`;
      }
    };
    new MutationObserver(scaleElements).observe(document, { childList: true, subtree: true });
  });
}
