import compression from 'compression';
import cors from 'cors';
import express from 'express';
import helmet from 'helmet';
import { answerFailure, answerUnknownPath } from './middleware/failures.js';
import { serveWebBuild } from './middleware/webBuild.js';
import { createRoutes } from './routes/index.js';

const PREFLIGHT_CACHE_S = 7200;

const protectiveHeaders = helmet({
  // Photos are drawn from blobs, and a phone on the local network reaches us without TLS.
  contentSecurityPolicy: {
    directives: {
      imgSrc: ["'self'", 'data:', 'blob:'],
      connectSrc: ["'self'", 'data:', 'blob:'],
      upgradeInsecureRequests: null,
    },
  },
});

const compress = compression();

// Scores are kept gzipped, and merely wrapping so busy a reply would cost a tenth of its rate.
const compressUnlessPacked = (req, res, next) =>
  req.path === '/scores' ? next() : compress(req, res, next);

/** @param {import('./runtime.js').Context} context */
export const createApp = (context) => {
  const { settings, log } = context;
  const app = express();
  app.set('trust proxy', settings.TRUSTED_PROXY_HOPS);

  app.use(protectiveHeaders);
  // Callers prove themselves with a bearer header, never a cookie, so any origin may call.
  app.use(cors({ exposedHeaders: ['Date', 'Retry-After'], maxAge: PREFLIGHT_CACHE_S }));
  app.use(compressUnlessPacked);

  app.use(createRoutes(context));
  if (settings.WEB_BUILD_FOLDER) app.use(serveWebBuild(settings.WEB_BUILD_FOLDER));

  app.use(answerUnknownPath);
  app.use(answerFailure(log));
  return app;
};
