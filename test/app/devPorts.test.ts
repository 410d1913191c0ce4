import { once } from 'node:events';
import { createServer } from 'node:http';
import { expect, onTestFinished, test } from 'vitest';
import { HOST } from '@/dev/settings';
import { forwardPort, lanAddress, requireFreePorts } from '@/dev/stack/ports';

const portOf = (server) => server.address().port;
const network = (...addresses) => ({ card: addresses.map((address) => ({ address })) }) as never;

async function serve(body) {
  const server = createServer((_, response) => response.setHeader('connection', 'close').end(body));
  await once(server.listen(0, HOST), 'listening');
  onTestFinished(() => void server.close());
  return portOf(server);
}

test('a forwarded port passes a large reply whole', async () => {
  const front = await forwardPort(HOST, 0, await serve(Buffer.alloc(8_000_000)));
  onTestFinished(() => void front.close());
  const response = await fetch(`http://${HOST}:${portOf(front)}`);
  expect((await response.arrayBuffer()).byteLength).toBe(8_000_000);
});

test('a busy port is named', async () => {
  const port = await serve('');
  await expect(requireFreePorts([port])).rejects.toThrow(`Port ${port} is busy`);
  await expect(forwardPort(HOST, port)).rejects.toThrow(`Port ${port} cannot be opened`);
});

test('--lan takes a private address, and never a public one', () => {
  expect(lanAddress(network('127.0.0.1', '172.17.0.1', '192.168.1.20'))).toBe('192.168.1.20');
  expect(() => lanAddress(network('127.0.0.1', '203.0.113.9'))).toThrow('private network');
});
