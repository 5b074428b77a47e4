import cors from 'cors';
import express, { type Express, type RequestHandler } from 'express';
import helmet from 'helmet';
import type { Services } from '../actions/context';
import { notFound } from '../actions/refusal';
import { contractRouter } from './bind';
import { answerFailures } from './failures';
import { serveFlyer } from './media';
import { webAppRouter } from './webApp';

const HEADERS = new Map([
  ['X-Content-Type-Options', 'nosniff'],
  ['X-Frame-Options', 'SAMEORIGIN'],
  ['Referrer-Policy', 'no-referrer'],
  // Browsers heed it only over HTTPS. The facility's other subdomains are not ours to bind.
  ['Strict-Transport-Security', 'max-age=31536000'],
]);

const basicHeaders: RequestHandler = (_request, response, next) => {
  response.setHeaders(HEADERS);
  next();
};

const pageHeaders = helmet({
  strictTransportSecurity: false,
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
  const app = express()
    .disable('x-powered-by')
    .disable('etag')
    .set('trust proxy', services.settings.trustedProxies);
  // Sign-in is by bearer token and never by cookie, so another origin gains nothing by calling.
  app.use(cors({ maxAge: 7200 }), basicHeaders);
  app.use(contractRouter(services));
  app.get('/media/:name', serveFlyer(services));
  app.use('/app', pageHeaders, webAppRouter(webFolder));
  app.get('/', (_request, response) => response.redirect('/app/'));
  app.use(() => {
    throw notFound('page');
  });
  return app.use(answerFailures(services.log));
}
