import { requestCodeSchema, verifyCodeSchema } from '@newsletter/shared';
import { Router } from 'express';
import { addressOf, signedIn } from '../middleware/caller.ts';
import { bodyOf } from '../middleware/input.ts';
import { closeSession } from '../services/accounts/sessions.ts';
import { sendCode, signIn } from '../services/accounts/signIn.ts';
import type { Mailer } from '../services/mail.ts';

export function authRoutes(mailer: Mailer | null): Router {
  const router = Router();

  router.post('/auth/request-code', async (request, response) => {
    const { email } = await bodyOf(request, requestCodeSchema, 'signIn');
    await sendCode(email, addressOf(request), mailer);
    response.status(204).end();
  });

  router.post('/auth/verify', async (request, response) => {
    const { email, code } = await bodyOf(request, verifyCodeSchema, 'signIn');
    response.json(await signIn(email, code, addressOf(request)));
  });

  router.post('/auth/sign-out', async (request, response) => {
    await closeSession(await signedIn(request));
    response.status(204).end();
  });

  return router;
}
