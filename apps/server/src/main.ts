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
  const server = await startServer(services, { port: config.PORT });
  services.log.info({ port: server.port }, 'listening');
  onShutdown(async () => {
    await server.stop();
    await services.close();
  });
});
