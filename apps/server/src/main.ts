import { Config } from './config.ts';
import { REQUEST_TIMEOUT_MS } from './db/connection.ts';
import { readEnvironment } from './environment.ts';
import { runEntry } from './explained-error.ts';
import { productionServices } from './production.ts';
import { startServer } from './server.ts';
import { onShutdown } from './shutdown.ts';

await runEntry(async () => {
  const config = readEnvironment(Config.entries);
  const services = await productionServices(config, REQUEST_TIMEOUT_MS);
  const server = await startServer(services, {
    host: config.HOST,
    port: config.PORT,
    metricsAddress:
      config.METRICS_PORT === undefined
        ? undefined
        : { host: config.METRICS_HOST, port: config.METRICS_PORT, setting: 'METRICS_PORT' },
    trustedProxies: config.TRUSTED_PROXIES,
    rateLimits: { perUser: config.RATE_LIMIT_PER_USER, perAddress: config.RATE_LIMIT_PER_ADDRESS },
  });
  onShutdown(async () => {
    await server.stop(config.DRAIN_SECONDS * 1000);
    await services.close();
  });
  services.log.info({ port: server.port, metricsPort: server.metricsPort }, 'listening');
});
