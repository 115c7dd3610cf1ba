/** A phone's own Back button reaches a modal as `onRequestClose`. */
export function useBrowserBack(_close: (() => void) | undefined): void {}
