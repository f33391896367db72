import compression from 'compression';
import cors from 'cors';
import express, { type Express } from 'express';
import helmet from 'helmet';
import { database } from './database/connection.ts';
import { notFound } from './lib/errors.ts';
import { replyWithError } from './middleware/errors.ts';
import { serveWebApp } from './middleware/webApp.ts';
import { authRoutes } from './routes/auth.ts';
import { familyRoutes } from './routes/family.ts';
import { meRoutes } from './routes/me.ts';
import { noticeRoutes } from './routes/notices.ts';
import { recordRoutes } from './routes/records.ts';
import type { Mailer } from './services/mail.ts';
import type { Readers } from './services/notices/readers.ts';
import type { Settings } from './settings.ts';

export interface AppParts {
  settings: Settings;
  mailer: Mailer | null;
  readers: Readers;
  onNoticeQueued(): void;
}

// Picked photos are blob: and data: URLs, and a home network has no HTTPS to upgrade to.
const securityHeaders = helmet({
  contentSecurityPolicy: {
    directives: {
      'img-src': ["'self'", 'blob:', 'data:'],
      'connect-src': ["'self'", 'blob:', 'data:'],
      'font-src': ["'self'", 'data:'],
      'style-src': ["'self'", "'unsafe-inline'"],
      'upgrade-insecure-requests': null,
    },
  },
  strictTransportSecurity: { includeSubDomains: false },
});

export function buildApp({ settings, mailer, readers, onNoticeQueued }: AppParts): Express {
  const app = express().set('trust proxy', settings.TRUST_PROXY).set('etag', false);
  app.use(securityHeaders);
  // Any origin may call: a bearer token, unlike a cookie, is never sent on another site's behalf.
  app.use(cors({ exposedHeaders: ['Retry-After'], maxAge: 7200 }));
  app.use(compression({ threshold: '4kb' }));

  app.get('/health', async (_request, response) => {
    await database().command({ ping: 1 });
    response.set('Cache-Control', 'no-store').json({ status: 'ok' });
  });
  app.use(serveWebApp(settings.WEB_DIR));

  app.use((_request, response, next) => {
    response.set('Cache-Control', 'no-store');
    next();
  });
  app.use(
    recordRoutes(),
    noticeRoutes(readers, onNoticeQueued),
    familyRoutes(),
    meRoutes(),
    authRoutes(mailer),
  );
  app.use((_request, _response, next) => next(notFound('address')));
  app.use(replyWithError);
  return app;
}
