const KEY = 'session-token';

export const tokenVault = {
  outlivesTheApp: false,
  read: async () => localStorage.getItem(KEY),
  write: async (token: string) => localStorage.setItem(KEY, token),
  remove: async () => localStorage.removeItem(KEY),
};
