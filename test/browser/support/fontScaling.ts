/**
 * Init script. Doubles the computed font size of each text element as it is added. Like a phone's
 * text size setting, it doesn't scale icons or SVG text.
 */
export function doubleFontSizes(): void {
  const scaledElements = new WeakSet<Element>();

  function needsScaling(element: Element): boolean {
    if (scaledElements.has(element)) return false;
    const hasText =
      element.matches('input, select, textarea') ||
      Array.from(element.childNodes).some((node) => node instanceof Text);
    return hasText && !/ionicons/i.test(getComputedStyle(element).fontFamily);
  }

  function scaleNewElements(): void {
    // All sizes are read before any is written, so an inherited size isn't doubled twice.
    const entries = Array.from(document.querySelectorAll<HTMLElement>('body :not(svg *, option)'))
      .filter(needsScaling)
      .map((element) => ({ element, fontSize: parseFloat(getComputedStyle(element).fontSize) }));
    for (const { element, fontSize } of entries) {
      scaledElements.add(element);
      element.style.fontSize = `${2 * fontSize}px`;
    }
  }

  new MutationObserver(scaleNewElements).observe(document, { childList: true, subtree: true });
}
