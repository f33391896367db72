export { storage } from './backend';
export type { DeviceStorage } from './types';
