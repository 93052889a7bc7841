import { createApp } from './app.ts';
import { openForRequests, withDatabase } from './database.ts';
import { exitWithFailure } from './failure.ts';
import { migrate } from './migrations.ts';
import { loadEnvironment, readSettings, serverSettings } from './settings.ts';
import { stopOnSignal } from './shutdown.ts';
import { createStore } from './store.ts';

try {
  const settings = readSettings(serverSettings, loadEnvironment());
  await withDatabase(settings.DATABASE_URL, migrate);
  const db = openForRequests(settings.DATABASE_URL);
  const app = await createApp(createStore(db), settings);
  app.addHook('onClose', () => db.destroy());
  const origin = await app.listen({ host: settings.HOST, port: settings.PORT });
  const stopped = stopOnSignal(app);
  console.log(`Listening on ${origin}`);
  await stopped;
} catch (error) {
  exitWithFailure(error);
}
