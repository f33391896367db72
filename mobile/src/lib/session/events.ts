import { createSignal } from '../signal';

export const connection = createSignal();
export const wipe = createSignal<string>();

/** Signed in, back in the foreground or back online: a good moment to send what is waiting. */
export const onConnection = connection.listen;

/** A family's data is leaving the device. The listener gets its scope, and removes what it keeps outside `storage`. */
export const onWipe = wipe.listen;
