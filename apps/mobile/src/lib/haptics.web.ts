// A browser can only buzz, which is too strong for a tap.
export function tapHaptic(): void {}
