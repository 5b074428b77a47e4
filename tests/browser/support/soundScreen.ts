import AxeBuilder from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

/** Runs in the page: the visible text that runs off the side, or that a box around it cuts off. */
function findCutText() {
  const cut: string[] = [];
  const walker = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
  while (walker.nextNode()) {
    const text = walker.currentNode;
    const parent = text.parentElement!;
    if (!text.textContent?.trim() || !parent.checkVisibility() || parent.closest('[aria-hidden=true]'))
      continue;
    const range = document.createRange();
    range.selectNodeContents(text);
    const { left, right, top, bottom } = range.getBoundingClientRect();
    // A font's line box is taller than its letters.
    const slack = parseFloat(getComputedStyle(parent).fontSize) / 2;
    let [scrollsSideways, scrollsDown] = [false, false];
    for (let box: Element | null = parent; box; box = box.parentElement) {
      const { overflowX, overflowY } = getComputedStyle(box);
      const edge = box.getBoundingClientRect();
      scrollsSideways ||= overflowX === 'auto';
      scrollsDown ||= overflowY === 'auto';
      const boundsSides = overflowX === 'hidden' || box === document.body;
      const cutAtSide = !scrollsSideways && boundsSides && (left < edge.left - 1 || right > edge.right + 4);
      const cutAtEnd =
        !scrollsDown && overflowY === 'hidden' && (top < edge.top - slack || bottom > edge.bottom + slack);
      if (cutAtSide || cutAtEnd) cut.push(text.textContent);
    }
  }
  if (document.documentElement.scrollWidth > window.innerWidth) cut.push('The page scrolls sideways');
  return [...new Set(cut)];
}

/** axe finds nothing serious, and nothing is cut off at 320 wide with 200% text. */
export async function expectSoundScreen(page: Page) {
  await expect(async () => {
    const { violations } = await new AxeBuilder({ page }).analyze();
    const serious = violations.filter(({ impact }) => impact === 'serious' || impact === 'critical');
    expect(serious.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`))).toEqual([]);
  }).toPass({ timeout: 10_000 });

  const usual = page.viewportSize()!;
  await page.setViewportSize({ width: 320, height: 568 });
  const largeText = await page.addStyleTag({ content: 'html{text-size-adjust:200%!important}' });
  await expect.poll(() => page.evaluate(findCutText), { timeout: 3000 }).toEqual([]);
  await largeText.evaluate((style: Element) => style.remove());
  await page.setViewportSize(usual);
}
