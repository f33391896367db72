export const defaultServerAddress: string = window.location.origin;
export const canChangeServer: boolean = false;
