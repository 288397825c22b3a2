import { useEffect } from 'react';

// React Navigation and react-native-web leave these habits of a keyboard to the app.

const OUT_OF_USE = '[aria-hidden=true], [inert], :disabled';
// The first two are ways out of a screen, and a field would raise a touch screen's keyboard.
const NO_PLACE_TO_RETURN = '[role=tab], [data-testid=skip], input, textarea';
const STEPS: Record<string, number> = { ArrowRight: 1, ArrowDown: 1, ArrowLeft: -1, ArrowUp: -1 };

const isUsable = (element: Element) => element.isConnected && !element.closest(OUT_OF_USE);
const usableIn = (parent: ParentNode, selector: string) =>
  [...parent.querySelectorAll<HTMLElement>(selector)].filter(isUsable);

/** Stands for the sheet or screen in front. */
function frontTitle(): HTMLElement | undefined {
  return usableIn(usableIn(document, '[aria-modal]').at(-1) ?? document, 'h1, h2')[0];
}

function focusTitle(title: HTMLElement) {
  const button = title.closest('button');
  if (button) return button.focus();
  title.tabIndex = -1;
  title.style.outline = 'none';
  title.focus({ preventScroll: true });
  title.addEventListener('blur', () => title.removeAttribute('tabindex'), { once: true });
}

/**
 * Takes the focus to each screen or sheet that comes to the front: to where it last was there, or
 * else to the title. The title also takes it from a control that is removed or disabled.
 */
function followTheFront(signal: AbortSignal) {
  const places = new WeakMap<HTMLElement, HTMLElement>();
  let shown = frontTitle();
  let held: HTMLElement | undefined;
  /** The title that was in front when `held` took the focus. */
  let heldUnder: HTMLElement | undefined;

  function onFocus({ target }: FocusEvent) {
    held = target as HTMLElement;
    heldUnder = frontTitle();
    if (heldUnder && !held.matches(NO_PLACE_TO_RETURN)) places.set(heldUnder, held);
  }

  function onChange() {
    const title = frontTitle();
    if (!title) return;
    const arrived = title !== shown;
    shown = title;
    // Nobody has used the page yet, or the focus is fine where it is, as in a field that asked for it.
    if (!held || (isUsable(held) && (!arrived || heldUnder === title))) return;
    const place = arrived ? places.get(title) : undefined;
    if (place && place !== title && isUsable(place)) place.focus({ preventScroll: true });
    else focusTitle(title);
  }

  const changes = new MutationObserver(onChange);
  const attributeFilter = ['aria-hidden', 'inert', 'disabled'];
  changes.observe(document.body, { subtree: true, childList: true, attributeFilter });
  document.addEventListener('focusin', onFocus, { signal });
  signal.addEventListener('abort', () => changes.disconnect());
}

/** Arrows move among radios and tabs without choosing, since a choice saves, plays or closes. */
function onChoiceKey(event: KeyboardEvent) {
  const choice = event.target as HTMLElement;
  const group = choice.closest('[role=radiogroup], [role=tablist]');
  if (!group || event.altKey || event.metaKey) return;
  const step = STEPS[event.key];
  if (step) {
    const choices = usableIn(group, '[role=radio]:not([aria-disabled=true]), [role=tab]');
    choices.at((choices.indexOf(choice) + step) % choices.length)?.focus();
    event.preventDefault();
  } else if (event.key === ' ' && choice.matches('[role=tab]')) {
    choice.click();
    event.preventDefault();
  }
}

export function useBrowserKeys(): void {
  useEffect(() => {
    const life = new AbortController();
    followTheFront(life.signal);
    document.addEventListener('keydown', onChoiceKey, { signal: life.signal });
    return () => life.abort();
  }, []);
}
