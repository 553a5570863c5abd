import { createAdapters } from './adapters';
import { openDatabase } from './db/database';
import type { AppOptions } from './services';
import type { Settings } from './settings';

/** What createApp needs, as the settings describe it. */
export const optionsFrom = (settings: Settings, buildDir: string): AppOptions => ({
  ...createAdapters(settings),
  database: openDatabase(settings.DATABASE_URL, settings.DATABASE_CONNECTIONS),
  publicUrl: settings.PUBLIC_URL,
  secret: settings.APP_SECRET,
  trustedProxies: settings.TRUST_PROXY,
  buildDir,
  logLevel: 'info',
});
