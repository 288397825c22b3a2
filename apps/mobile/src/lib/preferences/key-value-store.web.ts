export const keyValueStore = localStorage;
