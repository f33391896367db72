import type { Request } from 'express';
import { busy } from '../lib/errors.ts';
import { SERVER_LIMITS } from '../limits.ts';

const underWay = new Set<{ userId: string; bytes: number }>();

/** The size that a request announces for its body. One that announces none may send the most that is allowed. */
export const bodySize = (request: Request, most: number): number =>
  Number(request.get('Content-Length') ?? most);

/** Does work that holds a large body in memory, within a budget that all such work shares. */
export async function withinBudget<T>(userId: string, bytes: number, work: () => Promise<T>): Promise<T> {
  const body = { userId, bytes };
  const all = [...underWay, body];
  if (
    all.reduce((sum, each) => sum + each.bytes, 0) > SERVER_LIMITS.uploadBytesInMemory ||
    all.filter((each) => each.userId === userId).length > SERVER_LIMITS.uploadsAtOncePerUser
  ) {
    throw busy('The server is busy with other uploads. This one will be sent again shortly.', 3);
  }
  underWay.add(body);
  try {
    return await work();
  } finally {
    underWay.delete(body);
  }
}
