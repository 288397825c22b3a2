import type { BrowserContext, Locator } from '@playwright/test';

/**
 * The app ignores a tap that closely follows another in the same place, and a test clicks faster
 * than a person. This dates each click a second after the last, and the second click of a double
 * tap 300 ms after its first, however fast or slow the machine is.
 */
export async function paceTaps(context: BrowserContext) {
  await context.addInitScript(() => {
    let last = 0;
    // The listener has no name, since the benchmarks' loader wraps named functions in a helper.
    for (const type of ['mouseup', 'click'] as const) {
      document.addEventListener(
        type,
        (event) => {
          if (type === 'mouseup') {
            last = event.detail > 1 ? last + 300 : Math.max(event.timeStamp, last + 1000);
          }
          Object.defineProperty(event, 'timeStamp', { value: last });
        },
        true,
      );
    }
  });
}

/** Taps `target`, waits for `settled`, then taps whatever is in that place as a double tap's end. */
export async function doubleTap(
  target: Locator,
  settled: () => Promise<unknown>,
  position?: { x: number; y: number },
) {
  await target.hover({ position });
  const { mouse } = target.page();
  await mouse.down();
  await mouse.up();
  await settled();
  await mouse.down({ clickCount: 2 });
  await mouse.up({ clickCount: 2 });
}
