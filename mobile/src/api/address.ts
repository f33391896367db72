/** Empty when the build names no server, until the user gives one on Welcome. */
export const defaultServerAddress: string = process.env.EXPO_PUBLIC_API_URL ?? '';
export const canChangeServer: boolean = true;
