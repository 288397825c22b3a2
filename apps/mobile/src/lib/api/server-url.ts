const setting = process.env.EXPO_PUBLIC_API_URL ?? '';

// A release that would send tokens and private text in the clear refuses to start.
if (!(__DEV__ ? /^https?:\/\/./ : /^https:\/\/./).test(setting)) {
  throw new Error('Set EXPO_PUBLIC_API_URL to the server’s address. A release build needs https.');
}

export const serverUrl: string = setting.replace(/\/+$/, '');
