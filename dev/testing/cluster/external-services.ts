import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { listen } from '@fmp/server/http/listen';
import type { Services } from '@fmp/server/services';
import express, { type RequestHandler, Router } from 'express';
import { LOOPBACK } from '../../loopback.ts';
import { AD_UNIT_ID, type AdMobStandIn, createAdMobStandIn } from '../../stand-ins/admob.ts';
import { type AppStoreStandIn, createAppStoreStandIn } from '../../stand-ins/app-store.ts';
import { CLIENT_ID, createGoogleStandIn, type GoogleStandIn } from '../../stand-ins/google.ts';
import { createGooglePlayStandIn, PACKAGE_NAME, PUSH } from '../../stand-ins/google-play.ts';
import type { StoreStandIn } from '../../stand-ins/store.ts';
import { type ApiFootballServer, startApiFootball } from '../api-football-server.ts';

const FEED_HOST = 'feed.example';
const HOSTS = {
  feed: [FEED_HOST],
  googleKeys: ['www.googleapis.com'],
  adMobKeys: ['www.gstatic.com'],
  googlePlay: ['oauth2.googleapis.com', 'androidpublisher.googleapis.com'],
  appStore: ['api.storekit.apple.com'],
};
type ServiceName = keyof typeof HOSTS;

interface StandIns {
  feed: ApiFootballServer;
  google: GoogleStandIn;
  adMob: AdMobStandIn;
  googlePlay: StoreStandIn;
  appStore: AppStoreStandIn;
}

/** Stand-ins for every external service, behind one local HTTP server. See `preload.ts`. */
export interface ExternalServices extends StandIns {
  /** The settings that connect a production entry point to the stand-ins. */
  env: NodeJS.ProcessEnv;
  /** Signers whose keys are published only after `restore`, so that no API process has them cached. */
  rotated: Pick<StandIns, 'google' | 'adMob'>;
  /** Replaces a service with `handler` until `restore`. */
  injectFault(name: ServiceName, handler: RequestHandler): void;
  restore(name: ServiceName): void;
  stop(): Promise<void>;
}

function writeSettings(standIns: StandIns, keyDirectory: string): NodeJS.ProcessEnv {
  function writeKeyFile(name: string, content: string | Buffer): string {
    const path = join(keyDirectory, name);
    writeFileSync(path, content);
    return path;
  }
  const apple = standIns.appStore.settings;
  const serviceAccount = { client_email: PUSH.email, private_key: standIns.google.privateKey };
  return {
    API_FOOTBALL_URL: `https://${FEED_HOST}`,
    API_FOOTBALL_KEY: standIns.feed.key,
    GOOGLE_CLIENT_IDS: CLIENT_ID,
    ADMOB_AD_UNIT_IDS: AD_UNIT_ID,
    GOOGLE_PLAY_PACKAGE_NAME: PACKAGE_NAME,
    GOOGLE_PLAY_KEY_FILE: writeKeyFile('play.json', JSON.stringify(serviceAccount)),
    GOOGLE_PLAY_PUSH_AUDIENCE: PUSH.audience,
    GOOGLE_PLAY_PUSH_EMAIL: PUSH.email,
    APP_STORE_BUNDLE_ID: apple.bundleId,
    APP_STORE_APP_ID: String(apple.appId),
    APP_STORE_ISSUER_ID: apple.issuerId,
    APP_STORE_KEY_ID: apple.keyId,
    APP_STORE_KEY_FILE: writeKeyFile('apple.p8', apple.privateKey),
    APP_STORE_ROOT_FILE: writeKeyFile('apple.cer', apple.rootCertificate),
  };
}

export async function startExternalServices(
  services: Pick<Services, 'db' | 'clock'>,
): Promise<ExternalServices> {
  const { clock } = services;
  const google = await createGoogleStandIn(clock);
  const standIns: StandIns = {
    google,
    feed: await startApiFootball(clock),
    adMob: createAdMobStandIn(clock),
    googlePlay: createGooglePlayStandIn(services, google),
    appStore: createAppStoreStandIn(services),
  };
  const rotated = {
    google: await createGoogleStandIn(clock, 'rotated'),
    adMob: createAdMobStandIn(clock, 2),
  };
  const restored = new Set<ServiceName>();
  const getSigners = (name: ServiceName): ExternalServices['rotated'][] =>
    restored.has(name) ? [standIns, rotated] : [standIns];
  const handlers: Record<ServiceName, RequestHandler> = {
    feed: Router().use(`/${FEED_HOST}`, standIns.feed.app),
    googleKeys: (_request, response) =>
      response.json({
        keys: getSigners('googleKeys').flatMap((signer) => signer.google.publicKeys.keys),
      }),
    adMobKeys: (_request, response) =>
      response.json({ keys: getSigners('adMobKeys').map((signer) => signer.adMob.publicKey) }),
    googlePlay: standIns.googlePlay.app,
    appStore: standIns.appStore.app,
  };

  const faults = new Map<ServiceName, RequestHandler>();
  const app = express();
  for (const name of Object.keys(HOSTS) as ServiceName[]) {
    const paths = HOSTS[name].map((host) => `/${host}/*path`);
    app.all(paths, (request, response, next) => {
      const handler = faults.get(name) ?? handlers[name];
      return handler(request, response, next);
    });
  }
  const server = await listen(app, { port: 0, host: LOOPBACK });

  const keyDirectory = mkdtempSync(join(tmpdir(), 'store-keys-'));
  return {
    ...standIns,
    rotated,
    injectFault: (name, handler) => void faults.set(name, handler),
    restore(name) {
      faults.delete(name);
      restored.add(name);
    },
    env: {
      ...writeSettings(standIns, keyDirectory),
      STAND_IN_URL: `http://${LOOPBACK}:${server.port}`,
    },
    async stop() {
      await Promise.all([server.stop(), standIns.feed.stop()]);
      rmSync(keyDirectory, { recursive: true });
    },
  };
}
