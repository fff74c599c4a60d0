/// <reference lib="dom" />

/**
 * Runs in the page, so it can use nothing from outside itself. Lists what a reader of the screen or dialog
 * in front would find cut off, squeezed, overlapping, too small to read or too small to tap.
 */
export function layoutFaults(leastFontSize: number): string[] {
  const faults = new Set<string>();
  const front = [...document.querySelectorAll('[role=dialog]')].at(-1) ?? document.body;
  const isShown = (element: Element) => element.checkVisibility({ visibilityProperty: true });
  const scrolls = (overflow: string) => overflow === 'auto' || overflow === 'scroll';
  const nameOf = (element: Element) => (element.ariaLabel ?? element.textContent).slice(0, 40);
  const CONTROLS = 'input, textarea, [role=button], [role=radio], [role=checkbox], [role=switch], [role=tab]';
  const LONGEST_WORD = 12;
  const LEAST_ROOM = 160;

  function boxesOf(node: Node, from = 0, to = node.textContent?.length ?? 0) {
    const range = new Range();
    range.setStart(node, from);
    range.setEnd(node, to);
    return [...range.getClientRects()].filter(({ width }) => width > 1);
  }

  /** What scrolling leaves in sight of a line, without the space above and below its letters. */
  function visiblePart(line: DOMRect, element: Element) {
    const part = { left: line.left, right: line.right, top: line.top + line.height / 4, bottom: 0 };
    part.bottom = line.bottom - line.height / 4;
    let [scrollsAcross, scrollsDown] = [false, false];
    // A card may shorten a long text that it opens in full.
    const isPreview =
      element.closest('[role=button]') && getComputedStyle(element).textOverflow === 'ellipsis';
    for (let box: Element | null = element; box; box = box.parentElement) {
      const { overflowX, overflowY } = getComputedStyle(box);
      if (overflowY === 'visible' && !box.matches(CONTROLS)) continue;
      const edge = box.getBoundingClientRect();
      scrollsAcross ||= scrolls(overflowX);
      scrollsDown ||= scrolls(overflowY);
      const cutAcross = !scrollsAcross && (part.left < edge.left - 1 || part.right > edge.right + 1);
      const cutDown = !scrollsDown && (part.top < edge.top - 1 || part.bottom > edge.bottom + 1);
      const excused = box === element && isPreview && element.textContent.length > 30;
      if ((cutAcross || cutDown) && !excused) faults.add(`cut off: ${nameOf(element)}`);
      part.left = Math.max(part.left, edge.left);
      part.right = Math.min(part.right, edge.right);
      part.top = Math.max(part.top, edge.top);
      part.bottom = Math.min(part.bottom, edge.bottom);
      if (part.top >= part.bottom && excused) break;
    }
    return part;
  }

  const lines: { element: Element; part: ReturnType<typeof visiblePart> }[] = [];
  const walker = document.createTreeWalker(front, NodeFilter.SHOW_TEXT);
  for (let node = walker.nextNode(); node; node = walker.nextNode()) {
    const element = node.parentElement;
    // A map's labels move under its edges and its controls.
    if (!element || !isShown(element) || element.closest('[data-testid=map]')) continue;
    for (const line of boxesOf(node)) lines.push({ element, part: visiblePart(line, element) });
    for (const { 0: word, index } of node.textContent?.matchAll(/[^\s–-]+/g) ?? []) {
      const isBroken =
        new Set(boxesOf(node, index, index + word.length).map(({ bottom }) => bottom)).size > 1;
      if (isBroken && word.length <= LONGEST_WORD) faults.add(`broken word: ${word} in ${nameOf(element)}`);
    }
    const isSmall = parseFloat(getComputedStyle(element).fontSize) < leastFontSize;
    if (isSmall && !element.closest('[aria-hidden=true], [role=img]'))
      faults.add(`not enlarged: ${nameOf(element)}`);
  }

  for (const [index, { element, part: one }] of lines.entries()) {
    for (const { element: other, part: two } of lines.slice(index + 1)) {
      const across = Math.min(one.right, two.right) - Math.max(one.left, two.left);
      const down = Math.min(one.bottom, two.bottom) - Math.max(one.top, two.top);
      const isBadgeOnIcon = element.closest('[role=tab]')?.contains(other);
      if (element !== other && !isBadgeOnIcon && across > 1 && down > 1)
        faults.add(`overlap: ${nameOf(element)} and ${nameOf(other)}`);
    }
  }

  for (const control of [...front.querySelectorAll(CONTROLS)].filter(isShown)) {
    const { width, height } = control.getBoundingClientRect();
    if (Math.min(width, height) < 43.5) faults.add(`small target: ${nameOf(control)}`);
  }

  for (const box of [...front.querySelectorAll('div')].filter(isShown)) {
    if (!scrolls(getComputedStyle(box).overflowY)) continue;
    if (box.scrollWidth > box.clientWidth + 1) faults.add(`wider than the screen: ${nameOf(box)}`);
    if (box.clientHeight < Math.min(box.scrollHeight, LEAST_ROOM))
      faults.add(`no room to scroll: ${nameOf(box)}`);
  }
  return [...faults];
}
