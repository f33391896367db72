/** A phone presses every role from a keyboard by itself. */
export const spaceKeyProps = (_press?: () => void): object => ({});
