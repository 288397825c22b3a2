/** A browser has no such switch. The lock blanks the page when its tab is hidden. */
export const hideInAppSwitcher = () => () => {};
