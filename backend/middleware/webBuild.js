import path from 'node:path';
import express from 'express';

const CONTENT_HASH = /[.-][0-9a-f]{32}\./;

/** Serves the exported web app. Its pages are routed in the browser, so each gets index.html. */
export const serveWebBuild = (folder) =>
  express
    .Router()
    .use(
      express.static(folder, {
        setHeaders: (res, file) => {
          if (CONTENT_HASH.test(file))
            res.set('Cache-Control', 'public, max-age=31536000, immutable');
        },
      }),
    )
    .get('/{*page}', (req, res, next) => {
      const isPageRequest = req.get('Accept')?.includes('text/html');
      return isPageRequest ? res.sendFile('index.html', { root: path.resolve(folder) }) : next();
    });
