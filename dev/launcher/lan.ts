import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { pipeline } from 'node:stream';

import { lanNetwork } from 'lan-network';

import { StartupError } from '../emulators';
import { BACKEND_PORTS, HOST } from '../environment';

export async function getLanAddress(): Promise<string> {
  const { address } = await lanNetwork({ noProbe: true, noDhcp: true });
  const lanAddress = process.env.REACT_NATIVE_PACKAGER_HOSTNAME ?? address;
  if (lanAddress === HOST)
    throw new StartupError("--lan found no network. Connect to the phone's Wi-Fi.");
  return lanAddress;
}

/** Forwards the ports that the app uses. The emulators' other ports stay on loopback. */
export async function forwardBackendPorts(lanAddress: string): Promise<void> {
  for (const port of Object.values(BACKEND_PORTS)) {
    // On an error, `pipeline` closes both sockets, which the app handles as a lost connection.
    const server = createServer((socket) =>
      pipeline(socket, connect(port, HOST), socket, () => {}),
    );
    try {
      await once(server.listen(port, lanAddress), 'listening');
    } catch (error) {
      throw new StartupError(`--lan cannot listen on ${lanAddress}:${port} (${String(error)}).`);
    }
  }
}
