import {extname, join, resolve, sep} from 'node:path';
import express, {type Router} from 'express';

/** The computer version: its files, and its page at every other address, so that links and reloads work. */
export function webApp(webDir: string): Router {
  const root = resolve(webDir);
  const namedByContent = join(root, 'assets') + sep;
  const files = express.static(root, {
    redirect: false,
    setHeaders: (res, path) =>
      res.setHeader(
        'Cache-Control',
        path.startsWith(namedByContent)
          ? 'public, max-age=31536000, immutable'
          : 'no-cache',
      ),
  });
  return express.Router().use(files, (req, res, next) => {
    if (extname(req.path) || req.path.startsWith('/api/')) {
      return next();
    }
    req.url = '/index.html';
    files(req, res, next);
  });
}
