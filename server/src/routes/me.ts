import {
  armedRemindersSchema,
  preferencesUpdateSchema,
  profileSchema,
  pushTokenSchema,
} from '@newsletter/shared';
import { Router } from 'express';
import { signedIn } from '../middleware/caller.ts';
import { bodyOf } from '../middleware/input.ts';
import { deleteAccount, profileOf, rename, savePreferences } from '../services/accounts/profile.ts';
import { setPushToken } from '../services/accounts/sessions.ts';
import { reportArmed } from '../services/reminders/armed.ts';

export function meRoutes(): Router {
  const router = Router();

  router.get('/me', async (request, response) => {
    response.json(await profileOf(await signedIn(request)));
  });

  router.patch('/me', async (request, response) => {
    const caller = await signedIn(request);
    const { displayName } = await bodyOf(request, profileSchema);
    response.json(await rename(caller, displayName));
  });

  router.delete('/me', async (request, response) => {
    await deleteAccount(await signedIn(request));
    response.status(204).end();
  });

  router.put('/me/preferences', async (request, response) => {
    const caller = await signedIn(request);
    response.json(await savePreferences(caller, await bodyOf(request, preferencesUpdateSchema)));
  });

  router.put('/me/push-token', async (request, response) => {
    const caller = await signedIn(request);
    const { token } = await bodyOf(request, pushTokenSchema);
    await setPushToken(caller, token);
    response.status(204).end();
  });

  router.put('/me/armed-reminders', async (request, response) => {
    const caller = await signedIn(request);
    const { reminders } = await bodyOf(request, armedRemindersSchema);
    await reportArmed(caller, reminders);
    response.status(204).end();
  });

  return router;
}
