import type { Unsubscribe } from '../../signal';

/** A file that a picker gave. Its address may not outlast this run of the app. */
export interface Picked {
  uri: string;
  name: string;
  type: string;
}

/** Files that outlast the app, under keys that are paths. */
export interface FileStore {
  /** Resolves to the size in bytes. */
  keep(key: string, fromUri: string): Promise<number>;
  write(key: string, bytes: ArrayBuffer): Promise<void>;
  copy(fromKey: string, toKey: string): Promise<void>;
  /** An address that an image can show, or null if there is no such file. */
  uriOf(key: string): Promise<string | null>;
  /** Adds the file to a form. Resolves to false if it is gone. */
  attach(form: FormData, field: string, key: string, file: Omit<Picked, 'uri'>): Promise<boolean>;
  remove(key: string): Promise<void>;
  /** Removes everything under a key that ends in a slash. */
  removeFolder(prefix: string): Promise<void>;
}

export interface Camera {
  isDenied(): Promise<boolean>;
  /** The listener hears whenever the permission may have changed. */
  watch(listener: () => void): Unsubscribe;
  /** Asks for permission if need be. No picture means that the parent cancelled. */
  takePhoto(): Promise<Picked[] | 'denied'>;
  /** A photo taken just before the system ended the app to make room for the camera. */
  recoverPhoto(): Promise<Picked[]>;
  /** A browser cannot open its own settings. */
  openSettings: (() => void) | null;
}
