/** Only a browser has these shortcuts. */
export function useClientKeys(_openNext: () => void): void {}
