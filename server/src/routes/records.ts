import {
  type Change,
  changesQuerySchema,
  childSchema,
  confirmationSchema,
  deletionSchema,
  entrySchema,
  IDEMPOTENCY_HEADER,
  itemSchema,
  tickSchema,
} from '@newsletter/shared';
import { type Request, type RequestHandler, Router } from 'express';
import type { z } from 'zod';
import { SERVER_LIMITS } from '../limits.ts';
import { inFamily } from '../middleware/caller.ts';
import { type BodyKind, bodyOf, idIn } from '../middleware/input.ts';
import { bodySize, withinBudget } from '../middleware/memoryBudget.ts';
import { changesSince } from '../services/records/changes.ts';
import { writeChange } from '../services/records/writes.ts';

/** Like any time in the future, it becomes the moment of arrival. */
const ON_ARRIVAL = '9999-12-31T00:00:00.000Z';

async function deletionIn(request: Request): Promise<{ updatedAt: string }> {
  const { updatedAt } = {
    ...deletionSchema.parse(request.query),
    ...(await bodyOf(request, deletionSchema)),
  };
  return { updatedAt: updatedAt ?? ON_ARRIVAL };
}

type FieldsOf<Type extends Change['type']> = (Change & { type: Type })['fields'];

function writing<Type extends Change['type']>(
  type: Type,
  fieldsIn: (request: Request) => Promise<FieldsOf<Type>>,
): RequestHandler {
  return async (request, response) => {
    const member = await inFamily(request);
    const write = async (): ReturnType<typeof writeChange> => {
      const change = { type, id: idIn(request, 'record'), fields: await fieldsIn(request) } as Change;
      return writeChange({ member, change, idempotencyKey: request.get(IDEMPOTENCY_HEADER) });
    };
    const most = SERVER_LIMITS.confirmationBytes;
    const bytes = type === 'confirm' ? Math.min(bodySize(request, most), most) : 0;
    const record = await (bytes > SERVER_LIMITS.bodyBytes
      ? withinBudget(member.userId, bytes, write)
      : write());
    if (record && request.method !== 'DELETE') response.json(record);
    else response.status(204).end();
  };
}

const bodyAs =
  <Schema extends z.ZodType>(schema: Schema, kind?: BodyKind) =>
  (request: Request): Promise<z.output<Schema>> =>
    bodyOf(request, schema, kind);

export function recordRoutes(): Router {
  const router = Router();

  router.get('/changes', async (request, response) => {
    const member = await inFamily(request);
    response.json(await changesSince(member, changesQuerySchema.parse(request.query).since));
  });

  router.patch('/items/:id', writing('tick', bodyAs(tickSchema)));
  router.put('/children/:id', writing('put-child', bodyAs(childSchema)));
  router.put('/entries/:id', writing('put-entry', bodyAs(entrySchema)));
  router.put('/items/:id', writing('put-item', bodyAs(itemSchema)));
  router.delete('/children/:id', writing('delete-child', deletionIn));
  router.delete('/entries/:id', writing('delete-entry', deletionIn));
  router.delete('/items/:id', writing('delete-item', deletionIn));
  router.post('/notices/:id/confirm', writing('confirm', bodyAs(confirmationSchema, 'confirmation')));

  return router;
}
