/** A phone's own navigation moves the focus of its keyboard and screen reader. */
export function useBrowserKeys(): void {}
