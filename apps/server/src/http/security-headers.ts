import type { RequestHandler } from 'express';
import helmet from 'helmet';

/** Every poll carries these headers, so those that only legacy browsers read are disabled. */
export const setSecurityHeaders: RequestHandler = helmet({
  contentSecurityPolicy: {
    useDefaults: false,
    directives: { defaultSrc: ["'none'"], frameAncestors: ["'none'"] },
  },
  // The operator's other subdomains may not serve HTTPS.
  strictTransportSecurity: { includeSubDomains: false },
  // The legal pages set their own, and it has no effect on JSON.
  crossOriginOpenerPolicy: false,
  originAgentCluster: false,
  xDnsPrefetchControl: false,
  xDownloadOptions: false,
  xFrameOptions: false,
  xPermittedCrossDomainPolicies: false,
  xXssProtection: false,
});
