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
import { inFamily } from '../middleware/caller.ts';
import { bodyOf, idIn } from '../middleware/input.ts';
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

function writing<Type extends Change['type']>(
  type: Type,
  fieldsIn: (request: Request) => Promise<(Change & { type: Type })['fields']>,
): RequestHandler {
  return async (request, response) => {
    const member = await inFamily(request);
    const change = { type, id: idIn(request, 'record'), fields: await fieldsIn(request) } as Change;
    const record = await writeChange({ member, change, idempotencyKey: request.get(IDEMPOTENCY_HEADER) });
    if (record && request.method !== 'DELETE') response.json(record);
    else response.status(204).end();
  };
}

export function recordRoutes(): Router {
  const router = Router();

  router.get('/changes', async (request, response) => {
    const member = await inFamily(request);
    response.json(await changesSince(member, changesQuerySchema.parse(request.query).since));
  });

  router.patch(
    '/items/:id',
    writing('tick', (request) => bodyOf(request, tickSchema)),
  );
  router.put(
    '/children/:id',
    writing('put-child', (request) => bodyOf(request, childSchema)),
  );
  router.put(
    '/entries/:id',
    writing('put-entry', (request) => bodyOf(request, entrySchema)),
  );
  router.put(
    '/items/:id',
    writing('put-item', (request) => bodyOf(request, itemSchema)),
  );
  router.delete('/children/:id', writing('delete-child', deletionIn));
  router.delete('/entries/:id', writing('delete-entry', deletionIn));
  router.delete('/items/:id', writing('delete-item', deletionIn));
  router.post(
    '/notices/:id/confirm',
    writing('confirm', (request) => bodyOf(request, confirmationSchema, 'confirmation')),
  );

  return router;
}
