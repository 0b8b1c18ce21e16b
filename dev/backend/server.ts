import { execFileSync } from 'node:child_process';
import path from 'node:path';
import type { MailCatcher } from './mailCatcher';
import { ROOT_DIRECTORY } from './paths';
import { LOOPBACK_HOST } from './ports';
import { type Service, startService } from './service';

/** How to reach a running server. Plain JSON, so that it can be passed to another process. */
export interface ServerInfo {
  apiUrl: string;
  mailCatcherUrl: string;
  binaryPath: string;
  environment: Record<string, string>;
}

export interface ServerOptions {
  binaryPath: string;
  mailCatcher: MailCatcher;
  /** Must hold the variables that have no development default. */
  environment: Record<string, string> &
    Record<'DATABASE_URL' | 'BIND_ADDRESS' | 'PHOTO_DIRECTORY', string>;
}

/** Returns the path of a debug build of the server, or MIZAN_SERVER_BINARY if that is set. */
export function buildServer(): string {
  if (process.env.MIZAN_SERVER_BINARY) return path.resolve(process.env.MIZAN_SERVER_BINARY);

  const cwd = path.join(ROOT_DIRECTORY, 'server');
  try {
    execFileSync('cargo', ['build', '--locked'], { cwd, stdio: 'inherit' });
  } catch (error) {
    const isCargoMissing = (error as NodeJS.ErrnoException).code === 'ENOENT';
    throw isCargoMissing ? new Error('cargo is not on PATH. Install Rust.') : error;
  }
  const metadata = execFileSync('cargo', ['metadata', '--no-deps', '--format-version=1'], { cwd });
  return path.join(JSON.parse(metadata.toString()).target_directory, 'debug/mizan-server');
}

export async function startServer(options: ServerOptions): Promise<ServerInfo & Service> {
  const { binaryPath, mailCatcher } = options;
  const apiUrl = `http://${options.environment.BIND_ADDRESS.replace(/^0\.0\.0\.0/, LOOPBACK_HOST)}`;
  const environment = {
    PUBLIC_URL: apiUrl,
    JWT_SECRET: 'insecure-secret-for-development-and-tests',
    SMTP_URL: mailCatcher.smtpUrl,
    MAIL_FROM: 'Mizan <mizan@example.com>',
    RUST_LOG: process.env.RUST_LOG ?? 'warn',
    ...options.environment,
  };
  const service = await startService({
    name: 'mizan-server',
    command: binaryPath,
    args: ['serve'],
    environment,
    healthUrl: `${apiUrl}/health`,
  });
  return { ...service, apiUrl, mailCatcherUrl: mailCatcher.webUrl, binaryPath, environment };
}
