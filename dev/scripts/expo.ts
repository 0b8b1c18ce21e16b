import { execFileSync } from 'node:child_process';
import { getPackageBinary, ROOT_DIRECTORY } from '../backend/paths';
import { type Service, startService } from '../backend/service';

const EXPO_ENVIRONMENT = {
  // The --offline flag cannot be combined with --localhost.
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  // Turns off the mDNS listener, which binds every interface.
  EXPO_UNSTABLE_HEADLESS: '1',
  BROWSER: 'none',
  // --localhost could otherwise bind ::1, while its links name 127.0.0.1.
  NODE_OPTIONS: `${process.env.NODE_OPTIONS ?? ''} --dns-result-order=ipv4first`,
};

export function startExpo(options: {
  name: string;
  port: number;
  args: string[];
  environment: Record<string, string>;
}): Promise<Service> {
  return startService({
    name: options.name,
    command: getPackageBinary('expo'),
    args: ['start', '--port', String(options.port), ...options.args],
    environment: { ...EXPO_ENVIRONMENT, ...options.environment },
    healthUrl: `http://localhost:${options.port}/status`,
  });
}

export function runExpoExport(args: string[], environment: Record<string, string> = {}): void {
  execFileSync(getPackageBinary('expo'), ['export', ...args], {
    cwd: ROOT_DIRECTORY,
    env: { ...process.env, ...EXPO_ENVIRONMENT, NODE_ENV: 'production', ...environment },
    stdio: ['ignore', 'ignore', 'inherit'],
  });
}
