/** A phone gives no chance to ask before the app is closed. */
export function useUnloadWarning(_edited: boolean): void {}
