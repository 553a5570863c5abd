/** `npm run dev`: prepares the database, and starts the stand-ins, the server and Expo. */
import { spawn } from 'node:child_process';
import { networkInterfaces } from 'node:os';
import { parseArgs } from 'node:util';
import { migrate } from '@server/db/migrate';
import { connectStandIn } from './connectStandIn';
import { seedDemo } from './demo';
import { DEMO_CREW, DEMO_OWNER } from './demo/people';
import { devOptions } from './options';
import { databaseUrl, ensureDatabase } from './postgres';
import { startStandIns } from './standIns';

const SERVER_PORT = Number(process.env.PORT || 3000);
const EXPO_PORT = 8081;
const MAILBOX_PORT = 8025;

function networkAddress(): string {
  const found = Object.values(networkInterfaces())
    .flat()
    .find((face) => face?.family === 'IPv4' && !face.internal);
  if (!found) throw new Error('This computer is on no network that a phone could share.');
  return found.address;
}

async function main(): Promise<void> {
  const { phone } = parseArgs({ options: { phone: { type: 'boolean' } } }).values;
  const host = phone ? networkAddress() : 'localhost';
  const serverUrl = `http://${host}:${SERVER_PORT}`;
  const appUrl = `http://${host}:${EXPO_PORT}`;

  await ensureDatabase();
  const standIns = await startStandIns({ mailboxPort: MAILBOX_PORT, host: phone ? host : undefined });
  const environment = {
    // The shell may hold production's settings, so each one that leads outside is replaced.
    ...process.env,
    ...standIns.settings,
    APP_SECRET: 'only for development, and long enough for that',
    MEDIA_DIR: '.data/media',
    S3_URL: '',
    ASSISTANT_KEY: '',
    DATABASE_URL: databaseUrl,
    PORT: String(SERVER_PORT),
    HOST: phone ? '0.0.0.0' : 'localhost',
    PUBLIC_URL: `http://localhost:${SERVER_PORT}`,
    EXPO_PUBLIC_SERVER_OVERRIDE: serverUrl,
    EXPO_OFFLINE: '1',
    EXPO_NO_TELEMETRY: '1',
    REACT_NATIVE_PACKAGER_HOSTNAME: host,
  };

  const options = devOptions(environment);
  await migrate(options.database);
  const { id, slug } = await seedDemo(options);
  await connectStandIn(options, id);
  await options.database.close();

  const children = [
    [
      require.resolve('tsx/cli'),
      'watch',
      '--clear-screen=false',
      '--include=web',
      'dev/server.ts',
      serverUrl,
      appUrl,
    ],
    [require.resolve('expo/bin/cli'), 'start', `--port=${EXPO_PORT}`],
  ].map((command) =>
    spawn(process.execPath, command, { env: environment, stdio: ['ignore', 'inherit', 'inherit'] }),
  );

  // Whichever ends first takes the others with it.
  process.once('exit', () => children.forEach((child) => child.kill()));
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.once(signal, () => process.exit());
  for (const child of children) child.once('exit', (code) => process.exit(code));

  standIns.mailbox.arrivals.on('mail', ({ recipients, subject }) =>
    console.log(`Mail to ${recipients.join(', ')}: ${subject}`),
  );
  console.log(`
  Crewlark is starting. Ctrl-C ends it.

  App           ${appUrl}
  Booking form  ${serverUrl}/book/${slug}
  API           ${serverUrl}/openapi.json
  Mailbox       ${standIns.mailbox.pageUrl}
  On a phone    ${phone ? `open exp://${host}:${EXPO_PORT} in Expo Go, on the same Wi-Fi` : 'run "npm run dev -- --phone", which opens Crewlark to your network'}

  Owner         ${DEMO_OWNER.email}
  Cleaners      ${DEMO_CREW.map(({ email }) => email).join(', ')}
  Test card     4242 4242 4242 4242 (a business of your own connects with the key rk_test_demo)

  Sign-in codes appear here.
`);
}

main().catch((error: Error) => {
  console.error(error.message);
  process.exit(1);
});
