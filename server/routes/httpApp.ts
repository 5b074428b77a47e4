import cors from 'cors';
import express, { type Express } from 'express';
import helmet from 'helmet';
import type { Services } from '../actions/context';
import { notFound } from '../actions/refusal';
import { contractRouters } from './bind';
import { answerFailures } from './failures';
import { serveFlyer } from './media';
import { webAppRouter } from './webApp';

const pageHeaders = helmet({
  contentSecurityPolicy: {
    directives: {
      scriptSrc: ["'self'", "'wasm-unsafe-eval'"],
      imgSrc: ["'self'", 'data:', 'blob:'],
      mediaSrc: ["'self'", 'blob:'],
      connectSrc: ["'self'", 'data:', 'blob:'],
      // The demo is opened over plain HTTP from a phone on the same network.
      upgradeInsecureRequests: null,
    },
  },
});

export function createHttpApp(services: Services, webFolder: string): Express {
  const app = express().disable('x-powered-by').disable('etag');
  // Sign-in is by bearer token and never by cookie, so another origin gains nothing by calling.
  app.use(cors({ maxAge: 7200 }), helmet.xContentTypeOptions());
  for (const [path, router] of contractRouters(services)) app.use(path, router);
  app.get('/media/:name', serveFlyer(services));
  app.use('/app', pageHeaders, webAppRouter(webFolder));
  app.get('/', (_request, response) => response.redirect('/app/'));
  app.use(() => {
    throw notFound('page');
  });
  return app.use(answerFailures(services.log));
}
