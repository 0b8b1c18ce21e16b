import { once } from 'node:events';
import { type AddressInfo, createServer } from 'node:net';

export const LOOPBACK_HOST = '127.0.0.1';

async function probePort(port: number): Promise<number> {
  const listener = createServer().listen(port, LOOPBACK_HOST);
  await once(listener, 'listening');
  const address = listener.address() as AddressInfo;
  await once(listener.close(), 'close');
  return address.port;
}

export function findFreePort(): Promise<number> {
  return probePort(0);
}

export function isPortFree(port: number): Promise<boolean> {
  return probePort(port).then(
    () => true,
    () => false
  );
}
