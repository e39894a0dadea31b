// Playwright serialises these functions and runs them in the page, so they can't use module scope.

/** Describes each visible control whose width or height is below `minimumSize` CSS pixels. */
export function findUndersizedTargets(minimumSize: number): string[] {
  const TOLERANCE_PX = 0.01;
  const controls = document.querySelectorAll(
    'button, input, select, textarea, [role=button], [role=checkbox], [role=radio], [role=switch], [role=tab]',
  );
  return Array.from(controls)
    .filter((control) => control.checkVisibility())
    .flatMap((control) => {
      const { width, height } = control.getBoundingClientRect();
      if (Math.min(width, height) >= minimumSize - TOLERANCE_PX) return [];
      return `${control.ariaLabel ?? control.textContent}: ${width} × ${height}`;
    });
}

/** Returns the horizontal extent of the top layer's text and bordered boxes, without the tab bar. */
export function measureContentBounds(): { left: number; right: number } {
  const topLayer = document.querySelector('[role=dialog]') ?? document.body;
  const hasBorder = (element: Element) => parseFloat(getComputedStyle(element).borderLeftWidth) > 0;
  // Table cells are excluded because a table scrolls horizontally inside its card.
  const rects = Array.from(topLayer.querySelectorAll(':not([role=tablist] *, [role=table] *)'))
    .filter((element) => element.checkVisibility())
    .filter((element) => element.firstChild instanceof Text || hasBorder(element))
    .map((element) => element.getBoundingClientRect());
  return {
    left: Math.min(...rects.map(({ left }) => left)),
    right: Math.max(...rects.map(({ right }) => right)),
  };
}

/** Returns each text or field label that overflows a clipping or bordered ancestor. */
export function findClippedContent(): string[] {
  const TOLERANCE_PX = 1.5;
  const AXES = [
    { start: 'left', end: 'right', overflow: 'overflowX' },
    { start: 'top', end: 'bottom', overflow: 'overflowY' },
  ] as const;

  function isClipped(rect: DOMRect, parent: Element | null): boolean {
    return AXES.some(({ start, end, overflow }) => {
      for (let ancestor = parent; ancestor; ancestor = ancestor.parentElement) {
        const style = getComputedStyle(ancestor);
        if (style[overflow] === 'auto' || style[overflow] === 'scroll') return false;
        if (style[overflow] === 'visible' && parseFloat(style.borderLeftWidth) === 0) continue;
        const bounds = ancestor.getBoundingClientRect();
        const excess = Math.max(bounds[start] - rect[start], rect[end] - bounds[end]);
        if (excess > TOLERANCE_PX) return true;
      }
      return false;
    });
  }

  // Measures words rather than lines, because a trailing space may extend beyond its line box.
  function getWordRects(text: Text): DOMRect[] {
    return Array.from(text.data.matchAll(/\S+/g), (match) => {
      const range = new Range();
      range.setStart(text, match.index);
      range.setEnd(text, match.index + match[0].length);
      return range.getBoundingClientRect();
    });
  }

  const clippedContent: string[] = [];
  const topLayer = document.querySelector('[role=dialog]') ?? document.body;
  const walker = document.createTreeWalker(topLayer);
  for (let node = walker.nextNode(); node; node = walker.nextNode()) {
    const parent = node.parentElement;
    if (!parent?.checkVisibility()) continue;
    if (node instanceof Text && getWordRects(node).some((rect) => isClipped(rect, parent))) {
      clippedContent.push(node.data);
    }
    if (node instanceof Element && node.matches('input, select, textarea')) {
      if (isClipped(node.getBoundingClientRect(), parent)) clippedContent.push(`${node.ariaLabel}`);
    }
  }
  return clippedContent;
}

/** Returns the WCAG relative luminance, averaged over the pixels of `png`. */
export async function measureMeanLuminance(png: Uint8Array<ArrayBuffer>): Promise<number> {
  const image = await createImageBitmap(new Blob([png]));
  const context = new OffscreenCanvas(image.width, image.height).getContext('2d')!;
  context.drawImage(image, 0, 0);
  const { data } = context.getImageData(0, 0, image.width, image.height);

  function readLinearChannel(offset: number): number {
    const value = data[offset]! / 255;
    return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
  }

  let luminanceSum = 0;
  for (let offset = 0; offset < data.length; offset += 4) {
    luminanceSum +=
      0.2126 * readLinearChannel(offset) +
      0.7152 * readLinearChannel(offset + 1) +
      0.0722 * readLinearChannel(offset + 2);
  }
  return luminanceSum / (image.width * image.height);
}
