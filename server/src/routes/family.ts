import { createFamilySchema, joinFamilySchema, updateFamilySchema } from '@newsletter/shared';
import { Router } from 'express';
import { addressOf, inFamily, signedIn } from '../middleware/caller.ts';
import { bodyOf, idIn } from '../middleware/input.ts';
import { createFamily, currentFamily, renewCode, updateFamily } from '../services/family/families.ts';
import { joinFamily, leaveFamily, removeMember } from '../services/family/membership.ts';

export function familyRoutes(): Router {
  const router = Router();

  router.post('/family', async (request, response) => {
    const { userId } = await signedIn(request);
    const { name } = await bodyOf(request, createFamilySchema);
    response.status(201).json(await createFamily(userId, name));
  });

  router.post('/family/join', async (request, response) => {
    const { userId } = await signedIn(request);
    const { code } = await bodyOf(request, joinFamilySchema);
    response.json(await joinFamily(userId, code, addressOf(request)));
  });

  router.get('/family', async (request, response) => {
    response.json(await currentFamily(await inFamily(request)));
  });

  router.patch('/family', async (request, response) => {
    const member = await inFamily(request);
    response.json(await updateFamily(member, await bodyOf(request, updateFamilySchema)));
  });

  router.post('/family/code', async (request, response) => {
    response.json(await renewCode(await inFamily(request)));
  });

  router.post('/family/leave', async (request, response) => {
    await leaveFamily(await inFamily(request));
    response.status(204).end();
  });

  router.delete('/family/members/:id', async (request, response) => {
    response.json(await removeMember(await inFamily(request), idIn(request, 'member')));
  });

  return router;
}
