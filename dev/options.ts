import path from 'node:path';
import { optionsFrom } from '@server/options';
import type { AppOptions } from '@server/services';
import { readSettings } from '@server/settings';

/** What createApp is handed in development. The environment leads its adapters to the stand-ins. */
export const devOptions = (environment: NodeJS.ProcessEnv): AppOptions => ({
  ...optionsFrom(readSettings(environment), path.resolve('.data/build')),
  // With a phone this is plain HTTP on the network, which the settings would refuse.
  publicUrl: environment.EXPO_PUBLIC_SERVER_OVERRIDE!,
  logLevel: 'warn',
});
