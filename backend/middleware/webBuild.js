import path from 'node:path';
import express from 'express';

const CONTENT_HASH = /[.-][0-9a-f]{32}\./;
const KEEP_FOR_GOOD = 'public, max-age=31536000, immutable';

/** Serves the exported web app. Its pages are routed in the browser, so each gets index.html. */
export const serveWebBuild = (folder) =>
  express
    .Router()
    .use(
      express.static(folder, {
        setHeaders: (res, file) => {
          if (CONTENT_HASH.test(file)) res.set('Cache-Control', KEEP_FOR_GOOD);
        },
      }),
    )
    .get('/{*page}', (req, res, next) => {
      if (!req.get('Accept')?.includes('text/html')) return next();
      // The error for a missing page names its path on this machine, so it is not passed on.
      return res.sendFile('index.html', { root: path.resolve(folder) }, (error) => {
        if (error && !res.headersSent) next();
      });
    });
