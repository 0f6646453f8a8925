import { parseArgs } from 'node:util';

import { exitOnStartupError } from './emulators';
import { connectAdminSdk } from './emulators/admin-sdk';
import { DEV_EMULATORS } from './environment';
import { scheduleJobs, startBackend, watchFunctions } from './launcher/backend';
import { startExpoServer } from './launcher/expo-server.mts';
import { forwardBackendPorts, getLanAddress } from './launcher/lan';
import { printInstructions, printPush, printSms } from './launcher/terminal';
import { seedBaseData, seedQueues } from './seed/seed-database';

const { values: flags } = parseArgs({
  options: {
    lan: { type: 'boolean', default: false },
    'real-location': { type: 'boolean', default: false },
  },
});

const lanAddress = flags.lan ? await getLanAddress().catch(exitOnStartupError) : undefined;
const phoneEnv = { EXPO_PUBLIC_REAL_LOCATION: String(flags['real-location']) };

console.log('Starting the Firebase emulators and Metro…');
const servers = await Promise.all([
  startBackend({ onSms: printSms, onPush: printPush }),
  startExpoServer('phone', { lanAddress, env: phoneEnv }),
  startExpoServer('preview'),
]).catch(exitOnStartupError);
const [emulators] = servers;

// `startEmulators` handles these signals: it stops the emulators, then exits this process.
let isStopRequested = false;
for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP'])
  process.on(signal, () => (isStopRequested = true));

connectAdminSdk(DEV_EMULATORS);
const reviewer = await seedBaseData();
await seedQueues(reviewer);
await watchFunctions();
scheduleJobs(emulators);
if (lanAddress) await forwardBackendPorts(lanAddress).catch(exitOnStartupError);
printInstructions(
  servers.map(({ logPath }) => logPath),
  lanAddress,
);

const exitedServer = await Promise.race(servers.map((server) => server.exited.then(() => server)));
if (!isStopRequested) {
  console.error(`A server exited unexpectedly. See ${exitedServer.logPath}`);
  await emulators.stop();
  process.exit(1);
}
