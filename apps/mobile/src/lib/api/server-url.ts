/** `app.config.ts` refuses to build a phone app without this setting. */
export const serverUrl: string = (process.env.EXPO_PUBLIC_API_URL ?? '').replace(/\/+$/, '');
