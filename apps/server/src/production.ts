import { type Logger, pino } from 'pino';
import { adMob } from './adapters/admob.ts';
import { appStore } from './adapters/app-store/store.ts';
import { googleIdentity, googleKeys } from './adapters/google-identity.ts';
import { googlePlay } from './adapters/google-play/store.ts';
import { type Config, groupOf } from './config.ts';
import { type Connection, connect } from './db/connection.ts';
import { claimDatabase } from './db/purpose.ts';
import { systemClock as clock } from './ports/clock.ts';
import type { Services } from './services.ts';

type Adapters = Pick<Services, 'identity' | 'ads' | 'stores' | 'site'>;

function adapters(config: Config): Adapters {
  const outside = { fetch, clock };
  const keys = googleKeys();
  const ads = groupOf(config, 'ADMOB');
  const google = groupOf(config, 'GOOGLE_PLAY');
  const apple = groupOf(config, 'APP_STORE');
  const operator = groupOf(config, 'OPERATOR');
  const [webClientId = ''] = config.GOOGLE_CLIENT_IDS;

  return {
    identity: googleIdentity(keys, config.GOOGLE_CLIENT_IDS),
    ads: ads && adMob(ads.ADMOB_AD_UNIT_IDS, outside),
    stores: {
      google:
        google &&
        googlePlay(
          {
            packageName: google.GOOGLE_PLAY_PACKAGE_NAME,
            serviceAccount: google.GOOGLE_PLAY_KEY_FILE,
            push: {
              audience: google.GOOGLE_PLAY_PUSH_AUDIENCE,
              email: google.GOOGLE_PLAY_PUSH_EMAIL,
            },
          },
          keys,
          outside,
        ),
      apple:
        apple &&
        appStore(
          {
            bundleId: apple.APP_STORE_BUNDLE_ID,
            appId: apple.APP_STORE_APP_ID,
            issuerId: apple.APP_STORE_ISSUER_ID,
            keyId: apple.APP_STORE_KEY_ID,
            privateKey: apple.APP_STORE_KEY_FILE,
            rootCertificate: apple.APP_STORE_ROOT_FILE,
          },
          outside,
        ),
    },
    site: operator && {
      operator: operator.OPERATOR_NAME,
      email: operator.OPERATOR_EMAIL,
      signIn: { clientId: webClientId, script: 'https://accounts.google.com/gsi/client' },
    },
  };
}

function warnOfAbsent({ ads, stores, site }: Adapters, log: Logger): void {
  if (!ads) log.warn('ADMOB_AD_UNIT_IDS is not set, so no videos are offered');
  if (!stores.google) log.warn('GOOGLE_PLAY_* is not set, so no plans are sold on Android');
  if (!stores.apple) log.warn('APP_STORE_* is not set, so no plans are sold on iOS');
  if (!site) log.warn('OPERATOR_* is not set, so the privacy, terms and deletion pages are off');
}

/** The real adapters, shared by the API and the worker. */
export async function productionServices(
  config: Config,
  timeoutMs: number,
): Promise<Services & Connection> {
  const real = adapters(config);
  const connection = await connect(config.DATABASE_URL, timeoutMs, config.DATABASE_POOL_SIZE);
  await claimDatabase(connection.db, 'production');
  const log = pino({ level: config.LOG_LEVEL });
  warnOfAbsent(real, log);
  return { ...connection, ...real, clock, log, tokenSecret: config.TOKEN_SECRET };
}
