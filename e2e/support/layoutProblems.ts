/**
 * Lists the text and icons of the top layer that are clipped, truncated, split inside a word, or
 * overlapping. It runs in the page, so it may use nothing from outside its own body.
 */
export function findLayoutProblems(): string[] {
  interface Mark {
    label: string;
    element: Element;
    rect: DOMRect;
  }
  const TOLERANCE = 1;
  const root =
    [...document.querySelectorAll('[role=dialog], [role=alertdialog]')].at(-1) ?? document.body;
  const problems = new Set<string>();

  function listAncestors(element: Element): Element[] {
    return element.parentElement ? [element, ...listAncestors(element.parentElement)] : [];
  }

  function canScroll(element: Element, axis: 'overflowX' | 'overflowY'): boolean {
    return /auto|scroll/.test(getComputedStyle(element)[axis]);
  }

  // A screen under the current one stays in the document, hidden from screen readers as a whole.
  function isDisplayed(element: Element): boolean {
    return (
      element.checkVisibility({ visibilityProperty: true, opacityProperty: true }) &&
      !listAncestors(element).some(
        (ancestor) => ancestor.ariaHidden === 'true' && ancestor.clientHeight >= innerHeight * 0.8,
      )
    );
  }

  // Item detail repeats the name in its bar, on one line, once the full name has scrolled away.
  function isShortenedTitle(element: Element): boolean {
    return element.role === 'heading' && getComputedStyle(element).textOverflow === 'ellipsis';
  }

  function measureWords(node: Text): Mark[] {
    const element = node.parentElement!;
    return [...node.data.matchAll(/[\p{L}\p{N}]+/gu)].flatMap(({ 0: label, index }) => {
      const range = new Range();
      range.setStart(node, index);
      range.setEnd(node, index + label.length);
      const rects = [...range.getClientRects()].filter(({ width }) => width > 0);
      // An email address can be wider than the screen, and then has to break somewhere.
      if (rects.length > 1 && !node.data.includes('@')) problems.add(`"${label}" is split`);
      // A line box is taller than its glyphs.
      return rects.map(({ x, y, width, height }) => ({
        label,
        element,
        rect: new DOMRect(x, y + height * 0.2, width, height * 0.6),
      }));
    });
  }

  function listMarks(): Mark[] {
    return [...root.querySelectorAll('div, span, h1, h2, svg')]
      .filter((element) => isDisplayed(element) && !isShortenedTitle(element))
      .flatMap((element) =>
        element instanceof SVGElement
          ? [
              {
                label: element.classList[1] ?? 'drawing',
                element,
                rect: element.getBoundingClientRect(),
              },
            ]
          : [...element.childNodes].filter((node) => node instanceof Text).flatMap(measureWords),
      );
  }

  /** A box that clips, or that is a fill behind text, must contain the mark unless it scrolls there. */
  function isClipped({ element, rect }: Mark): boolean {
    let isScrollableX = false;
    let isScrollableY = false;
    return listAncestors(element).some((ancestor) => {
      isScrollableX ||= canScroll(ancestor, 'overflowX');
      isScrollableY ||= canScroll(ancestor, 'overflowY');
      const { overflow, backgroundColor } = getComputedStyle(ancestor);
      const isBehindText = backgroundColor !== 'rgba(0, 0, 0, 0)' && element instanceof HTMLElement;
      if (overflow === 'visible' && !isBehindText) return false;
      const box = ancestor.getBoundingClientRect();
      const excessX = Math.max(box.left - rect.left, rect.right - box.right);
      const excessY = Math.max(box.top - rect.top, rect.bottom - box.bottom);
      return (!isScrollableX && excessX > TOLERANCE) || (!isScrollableY && excessY > TOLERANCE);
    });
  }

  function isOverlapping({ rect: first }: Mark, { rect: second }: Mark): boolean {
    const width = Math.min(first.right, second.right) - Math.max(first.left, second.left);
    const height = Math.min(first.bottom, second.bottom) - Math.max(first.top, second.top);
    return width > TOLERANCE && height > TOLERANCE;
  }

  // Content that scrolls passes under headers and floating buttons, so only its own marks can collide.
  const marksByScroller = new Map<Element | undefined, Mark[]>();
  for (const mark of listMarks()) {
    if (isClipped(mark)) problems.add(`"${mark.label}" is clipped`);
    const scroller = listAncestors(mark.element).find((ancestor) =>
      canScroll(ancestor, 'overflowY'),
    );
    const neighbors = marksByScroller.get(scroller) ?? [];
    const other = neighbors.find((neighbor) => isOverlapping(mark, neighbor));
    if (other) problems.add(`"${mark.label}" overlaps "${other.label}"`);
    neighbors.push(mark);
    marksByScroller.set(scroller, neighbors);
  }
  return [...problems];
}
