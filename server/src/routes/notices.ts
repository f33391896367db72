import { noticeUploadSchema, sampleQuerySchema } from '@newsletter/shared';
import { Router } from 'express';
import { inFamily } from '../middleware/caller.ts';
import { idIn } from '../middleware/input.ts';
import { withUploadedPages } from '../middleware/upload.ts';
import { deleteNotice, noticeFile, noticeWithReading, retryNotice } from '../services/notices/notices.ts';
import type { Readers } from '../services/notices/readers.ts';
import { drawSampleNotice } from '../services/notices/sampleNotice.ts';
import { uploadNotice } from '../services/notices/uploads.ts';
import { spend } from '../services/rates.ts';

export function noticeRoutes(readers: Readers, onQueued: () => void): Router {
  const router = Router();

  router.post('/notices', async (request, response) => {
    const member = await inFamily(request);
    const notice = await withUploadedPages(request, response, member.userId, (files) =>
      uploadNotice(member, noticeUploadSchema.parse(request.body), files, readers),
    );
    onQueued();
    response.status(201).json(notice);
  });

  router.get('/notices/:id', async (request, response) => {
    response.json(await noticeWithReading(await inFamily(request), idIn(request, 'notice')));
  });

  router.delete('/notices/:id', async (request, response) => {
    await deleteNotice(await inFamily(request), idIn(request, 'notice'));
    response.status(204).end();
  });

  router.post('/notices/:id/retry', async (request, response) => {
    const notice = await retryNotice(await inFamily(request), idIn(request, 'notice'));
    onQueued();
    response.json(notice);
  });

  for (const kind of ['pages', 'uploads'] as const) {
    router.get(`/notices/:id/${kind}/:number`, async (request, response) => {
      const member = await inFamily(request);
      const file = await noticeFile(member, idIn(request, 'notice'), kind, Number(request.params.number));
      response.type(file.contentType).send(file.bytes);
    });
  }

  router.get('/sample-notice', async (request, response) => {
    const { userId } = await inFamily(request);
    const { day } = sampleQuerySchema.parse(request.query);
    await spend('samplesPerUser', userId, 'The sample has been asked for too often.');
    response.type('jpeg').send(await drawSampleNotice(day));
  });

  return router;
}
