import { Router } from 'express';
import expressStaticGzip from 'express-static-gzip';
import { notFound } from '../actions/refusal';

const HASHED_FILE = /[.-][\da-f]{32}\./;

/** The web build. Any address that is not a file opens the app, which reads the link. */
export function webAppRouter(folder: string): Router {
  return Router()
    .use(
      expressStaticGzip(folder, {
        enableBrotli: true,
        orderPreference: ['br'],
        index: false,
        serveStatic: {
          redirect: false,
          setHeaders: (response, path) =>
            response.setHeader(
              'Cache-Control',
              HASHED_FILE.test(path) ? 'max-age=31536000, immutable' : 'no-cache',
            ),
        },
      }),
    )
    .get('/{*link}', (request, response) => {
      if (/^\/(_expo|assets)\//.test(request.path)) throw notFound('file');
      response.set('Cache-Control', 'no-cache').sendFile('index.html', { root: folder });
    });
}
