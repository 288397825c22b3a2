// A fake of expo-screen-capture, after its source. Android's flag belongs to one window, while the
// keys that asked for it are kept in JavaScript and outlast that window.

const keys = new Set<string>();

export const appWindow = {
  isHidden: false,
  /** Android gives the running app a new window. */
  rebuild: () => void (appWindow.isHidden = false),
};

export const preventScreenCaptureAsync = jest.fn(async (key = 'default') => {
  if (!keys.has(key)) appWindow.isHidden = true;
  keys.add(key);
});

export const allowScreenCaptureAsync = jest.fn(async (key = 'default') => {
  keys.delete(key);
  if (keys.size === 0) appWindow.isHidden = false;
});

export const enableAppSwitcherProtectionAsync = jest.fn(async () => {});
export const disableAppSwitcherProtectionAsync = jest.fn(async () => {});
