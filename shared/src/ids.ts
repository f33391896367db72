import { v5 as uuidV5 } from 'uuid';

/** The same id on every device, so that confirming a notice twice makes nothing twice. */
export const derivedId = (parentId: string, ...names: (string | null)[]): string =>
  uuidV5(JSON.stringify(names), parentId);
