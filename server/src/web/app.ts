import compression from 'compression';
import express, {type Express, type RequestHandler} from 'express';
import helmet from 'helmet';
import {apiRouter} from '../http/api';
import type {Services} from '../services';
import {webApp} from './webApp';

export interface AppOptions {
  /** How many proxies stand in front. */
  trustProxy?: number;
  /** The built computer version. Without it, only the API is served. */
  webDir?: string;
  /** Sees every request before the API does. */
  middleware?: RequestHandler;
}

const securityHeaders = helmet({
  contentSecurityPolicy: {
    useDefaults: false,
    directives: {
      defaultSrc: ["'self'"],
      scriptSrc: ["'self'"],
      // react-native-web writes its styles into the page.
      styleSrc: ["'self'", "'unsafe-inline'"],
      imgSrc: ["'self'", 'data:', 'blob:'],
      objectSrc: ["'none'"],
      baseUri: ["'none'"],
      formAction: ["'self'"],
      frameAncestors: ["'none'"],
    },
  },
  // Other names under the owner's domain are not ours to decide for.
  strictTransportSecurity: {includeSubDomains: false},
});

export function createApp(
  services: Services,
  {trustProxy = 0, webDir, middleware}: AppOptions,
): Express {
  const app = express()
    .set('env', 'production')
    .set('trust proxy', trustProxy)
    .disable('etag')
    .disable('x-powered-by')
    .use(securityHeaders, compression({threshold: '4kb'}));
  if (middleware) {
    app.use(middleware);
  }
  app.use('/api/v1', apiRouter(services));
  if (webDir) {
    app.use(webApp(webDir));
  }
  return app;
}
