export const preferences = localStorage;
