const KEY = 'session-token';

export const tokenVault = {
  outlivesTheApp: false,
  read: async () => localStorage.getItem(KEY),
  async write(token: string) {
    localStorage.setItem(KEY, token);
    // Otherwise a browser that is short of room may erase the token, and unsent writing with it.
    void navigator.storage.persist();
  },
  remove: async () => localStorage.removeItem(KEY),
};
