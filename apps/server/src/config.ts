import { createPrivateKey, X509Certificate } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { isIP, isIPv4 } from 'node:net';
import * as v from 'valibot';
import { DEFAULT_POOL_SIZE } from './db/connection.ts';
import { CommaList, DatabaseUrl, integerBetween, Port, port } from './environment.ts';
import { ExplainedError } from './explained-error.ts';
import { DEFAULT_RATE_LIMITS } from './http/rate-limit.ts';

/** The path of a file, which is read at start so that a wrong one is heard of at once. */
function fileOf<Content>(
  what: string,
  read: (bytes: Buffer) => Content,
): v.GenericSchema<string, Content> {
  return v.pipe(
    v.string(),
    v.rawTransform(({ dataset, addIssue, NEVER }) => {
      try {
        return read(readFileSync(dataset.value));
      } catch {
        addIssue({ message: `must be the path of ${what}` });
        return NEVER;
      }
    }),
  );
}

function isAddressOrSubnet(text: string): boolean {
  if (isIP(text)) return true;
  const [, address = '', prefixLength] = /^(.+)\/([1-9]\d*)$/.exec(text) ?? [];
  return isIP(address) > 0 && Number(prefixLength) <= (isIPv4(address) ? 32 : 128);
}

const LOG_LEVELS = ['debug', 'info', 'warn', 'error'];
const Ip = v.pipe(v.string(), v.ip('must be an IP address'));
const RequestsPerMinute = integerBetween(1, 10_000_000);
const Email = v.pipe(v.string(), v.email('must be an email address'));
const ServiceAccount = v.object({ client_email: v.string(), private_key: v.string() });

/** The settings of a deployment. None of them can turn a stand-in on. */
export const Config = v.object({
  DATABASE_URL: DatabaseUrl,
  DATABASE_POOL_SIZE: v.optional(integerBetween(4, 100), String(DEFAULT_POOL_SIZE)),
  TOKEN_SECRET: v.pipe(v.string(), v.minLength(32, 'must be at least 32 characters')),
  GOOGLE_CLIENT_IDS: CommaList,
  LOG_LEVEL: v.optional(v.picklist(LOG_LEVELS, `must be one of ${LOG_LEVELS.join(', ')}`), 'info'),

  HOST: v.optional(Ip),
  PORT: port(3000),
  METRICS_HOST: v.optional(Ip, '127.0.0.1'),
  METRICS_PORT: v.optional(Port),
  TRUSTED_PROXIES: v.optional(
    v.pipe(
      CommaList,
      v.everyItem(isAddressOrSubnet, 'must list addresses, or subnets like 10.0.0.0/8'),
    ),
  ),
  RATE_LIMIT_PER_USER: v.optional(RequestsPerMinute, String(DEFAULT_RATE_LIMITS.perUser)),
  RATE_LIMIT_PER_ADDRESS: v.optional(RequestsPerMinute, String(DEFAULT_RATE_LIMITS.perAddress)),
  DRAIN_SECONDS: v.optional(integerBetween(0, 15), '0'),

  ...v.partial(
    v.object({
      ADMOB_AD_UNIT_IDS: v.pipe(
        CommaList,
        v.everyItem((id) => /^ca-app-pub-\d+\/\d+$/.test(id), 'must list ids like ca-app-pub-1/2'),
      ),

      GOOGLE_PLAY_PACKAGE_NAME: v.string(),
      GOOGLE_PLAY_KEY_FILE: fileOf("a service account's JSON key", (bytes) =>
        v.parse(ServiceAccount, JSON.parse(bytes.toString())),
      ),
      GOOGLE_PLAY_PUSH_AUDIENCE: v.string(),
      GOOGLE_PLAY_PUSH_EMAIL: Email,

      APP_STORE_BUNDLE_ID: v.string(),
      APP_STORE_APP_ID: v.pipe(v.string(), v.digits('must be a number'), v.transform(Number)),
      APP_STORE_ISSUER_ID: v.string(),
      APP_STORE_KEY_ID: v.string(),
      APP_STORE_KEY_FILE: fileOf('an in-app purchase key (.p8)', (bytes) =>
        createPrivateKey(bytes).export({ type: 'pkcs8', format: 'pem' }).toString(),
      ),
      APP_STORE_ROOT_FILE: fileOf('a certificate', (bytes) => new X509Certificate(bytes).raw),

      OPERATOR_NAME: v.string(),
      OPERATOR_EMAIL: Email,
    }),
  ).entries,
});
export type Config = v.InferOutput<typeof Config>;

type Group<Prefix extends string> = Config &
  Required<Pick<Config, keyof Config & `${Prefix}_${string}`>>;

/** The optional settings that share a prefix. They are given together, or not at all. */
export function groupOf<Prefix extends string>(
  config: Config,
  prefix: Prefix,
): Group<Prefix> | undefined {
  const names = Object.keys(Config.entries).filter((name) => name.startsWith(`${prefix}_`));
  const missing = names.filter((name) => !(name in config));
  if (missing.length === 0) return config as Group<Prefix>;
  if (missing.length === names.length) return undefined;
  throw new ExplainedError(
    `${missing.join(', ')} must be set with the other ${prefix} settings. See docs/payments.md.`,
  );
}
