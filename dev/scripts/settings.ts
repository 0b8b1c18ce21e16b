import { networkInterfaces } from 'node:os';
import path from 'node:path';
import { env } from 'node:process';
import { parseArgs } from 'node:util';
import { getLocalDatabaseUrl } from '../backend/database';
import { ROOT_DIRECTORY } from '../backend/paths';
import { LOOPBACK_HOST } from '../backend/ports';
import type { ServerOptions } from '../backend/server';

export interface Settings {
  /** The address under which a phone reaches this machine. */
  host: string;
  isLan: boolean;
  /** Each port by the name of the variable that sets it. */
  ports: Record<
    'BIND_ADDRESS' | 'METRO_PORT' | 'PREVIEW_PORT' | 'MAIL_SMTP_PORT' | 'MAIL_WEB_PORT',
    number
  >;
  serverEnvironment: ServerOptions['environment'];
}

export const DATA_DIRECTORY = path.join(ROOT_DIRECTORY, 'dev/.data');

const SERVER_VARIABLES = [
  'DATABASE_URL',
  'BIND_ADDRESS',
  'PUBLIC_URL',
  'JWT_SECRET',
  'SMTP_URL',
  'MAIL_FROM',
  'PHOTO_DIRECTORY',
  'CORS_ORIGINS',
];

function findLanAddress(): string {
  const address =
    env.LAN_ADDRESS ??
    Object.values(networkInterfaces())
      .flat()
      .find((info) => info?.family === 'IPv4' && !info.internal)?.address;
  if (!address) throw new Error('--lan found no network address. Set LAN_ADDRESS.');
  return address;
}

/** Reads `port` or `host:port` from the variable `name`. */
function readPort(name: string, defaultPort: number): number {
  const value = env[name];
  if (!value) return defaultPort;
  const port = Number(value.split(':').at(-1));
  if (!Number.isInteger(port) || port < 1 || port > 65_535) {
    throw new Error(`${name} must end in a port from 1 to 65535, but is "${value}".`);
  }
  return port;
}

export function readSettings(): Settings {
  const isLan = parseArgs({ options: { lan: { type: 'boolean' } } }).values.lan ?? false;
  const host = isLan ? findLanAddress() : LOOPBACK_HOST;
  const ports = {
    BIND_ADDRESS: readPort('BIND_ADDRESS', 8080),
    METRO_PORT: readPort('METRO_PORT', 8081),
    PREVIEW_PORT: readPort('PREVIEW_PORT', 8082),
    MAIL_SMTP_PORT: readPort('MAIL_SMTP_PORT', 1025),
    MAIL_WEB_PORT: readPort('MAIL_WEB_PORT', 1080),
  };
  const overrides = Object.entries(env).filter(
    ([name, value]) => value && SERVER_VARIABLES.includes(name)
  );
  const serverEnvironment = {
    DATABASE_URL: getLocalDatabaseUrl('mizan_dev'),
    BIND_ADDRESS: `${isLan ? '0.0.0.0' : LOOPBACK_HOST}:${ports.BIND_ADDRESS}`,
    PUBLIC_URL: `http://${host}:${ports.BIND_ADDRESS}`,
    PHOTO_DIRECTORY: path.join(DATA_DIRECTORY, 'photos'),
    CORS_ORIGINS: `http://localhost:${ports.PREVIEW_PORT},http://${LOOPBACK_HOST}:${ports.PREVIEW_PORT}`,
    ...Object.fromEntries(overrides),
  };
  return { host, isLan, ports, serverEnvironment };
}
