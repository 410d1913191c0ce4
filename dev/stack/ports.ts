import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { networkInterfaces } from 'node:os';
import { pipeline } from 'node:stream';
import { HOST } from '../settings';
import { PlainError } from './command';

const PRIVATE_RANGES = [/^192\.168\./, /^10\./, /^172\.(1[6-9]|2\d|3[01])\./];

/** This computer on its own network. Never a public address: the emulators let anyone in. */
export function lanAddress(interfaces = networkInterfaces()): string {
  const addresses = Object.values(interfaces).flatMap((list = []) =>
    list.map(({ address }) => address),
  );
  // In this order, since VPNs and container bridges tend to take the later ranges.
  const [address] = PRIVATE_RANGES.flatMap((range) => addresses.filter((one) => range.test(one)));
  if (!address) throw new PlainError('--lan needs this computer to be on a private network.');
  return address;
}

/** Passes each connection to `host:port` on to a port on loopback. */
export async function forwardPort(host: string, port: number, toPort = port) {
  const server = createServer({ noDelay: true, allowHalfOpen: true }, (socket) => {
    const target = connect({ host: HOST, port: toPort, noDelay: true, allowHalfOpen: true });
    // A failure on either side closes both, which is all that it calls for.
    pipeline(socket, target, socket, () => {});
  });
  await once(server.listen(port, host), 'listening').catch(({ code }: NodeJS.ErrnoException) => {
    throw new PlainError(`Port ${port} cannot be opened on ${host} (${code}).`);
  });
  return server;
}

export const isListening = (port: number) =>
  new Promise<boolean>((resolve) => {
    const socket = connect(port, HOST, () => {
      socket.destroy();
      resolve(true);
    });
    socket.on('error', () => resolve(false));
  });

export async function requireFreePorts(ports: number[]): Promise<void> {
  for (const port of ports) {
    if (await isListening(port))
      throw new PlainError(`Port ${port} is busy: stop the program that uses it.`);
  }
}
