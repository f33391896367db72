import path from 'node:path';
import type { Request, RequestHandler } from 'express';
import expressStaticGzip from 'express-static-gzip';

const HAS_CONTENT_HASH = /[.-][\da-f]{16,}(@\dx)?\./;

const isPageVisit = (request: Request): boolean =>
  !/^Bearer /i.test(request.get('Authorization') ?? '') && request.accepts('json', 'html') === 'html';

/** Serves the browser build. A page visit to any other path gets the app, even where the API has the same path. */
export function serveWebApp(webDir: string): RequestHandler {
  const files = expressStaticGzip(webDir, {
    index: false,
    enableBrotli: true,
    orderPreference: ['br'],
    serveStatic: {
      index: false,
      redirect: false,
      setHeaders(response, file) {
        const isHashed = HAS_CONTENT_HASH.test(path.basename(file));
        response.setHeader('Cache-Control', isHashed ? 'public, max-age=31536000, immutable' : 'no-cache');
      },
    },
  });

  return (request, response, next) => {
    if (request.method !== 'GET' && request.method !== 'HEAD') return next();
    // Only files have an extension, so the API's calls never touch the disk.
    if (path.posix.extname(request.path)) return files(request, response, next);
    if (request.path !== '/' && !isPageVisit(request)) return next();
    const { url } = request;
    request.url = '/index.html';
    return files(request, response, (error?: unknown) => {
      request.url = url;
      next(error);
    });
  };
}
