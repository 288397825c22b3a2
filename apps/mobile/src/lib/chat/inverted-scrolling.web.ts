const LINE = 40;

/**
 * FlashList finds where its rows begin by comparing their rectangle with its frame's. A browser
 * mirrors both in an inverted list, and the list goes blank as it scrolls (Shopify/flash-list#2380).
 * This makes the frame report the edge that the rows really start from.
 */
function unmirrorFrame(scroller: HTMLElement) {
  scroller.parentElement!.getBoundingClientRect = () => {
    const { x, width, bottom } = scroller.firstElementChild!.getBoundingClientRect();
    return new DOMRect(x, bottom + scroller.scrollTop, width, 0);
  };
}

/** An inverted list is drawn upside down, so a browser would scroll it against the wheel and keys. */
export function correctInvertedScrolling(scroller: HTMLElement | undefined) {
  if (!scroller) return undefined;
  unmirrorFrame(scroller);
  const listening = new AbortController();
  const options = { passive: false, signal: listening.signal };

  const scrollDown = (event: Event, distance: number) => {
    event.preventDefault();
    scroller.scrollTop -= distance;
  };

  const onWheel = (event: WheelEvent) => {
    const isZoom = event.ctrlKey;
    if (!isZoom) scrollDown(event, event.deltaY * (event.deltaMode === 0 ? 1 : LINE));
  };

  const onKey = (event: KeyboardEvent) => {
    const page = scroller.clientHeight - LINE;
    const distance = {
      ArrowDown: LINE,
      ArrowUp: -LINE,
      PageDown: page,
      PageUp: -page,
      End: scroller.scrollHeight,
      Home: -scroller.scrollHeight,
    }[event.key];
    if (distance) scrollDown(event, distance);
  };

  scroller.tabIndex = 0;
  scroller.addEventListener('wheel', onWheel, options);
  scroller.addEventListener('keydown', onKey, options);
  return () => listening.abort();
}
