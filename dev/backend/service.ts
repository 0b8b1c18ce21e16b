import axios from 'axios';
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { ROOT_DIRECTORY } from './paths';
import { waitUntil } from './waitUntil';

/** A child process that answers HTTP. */
export interface Service {
  name: string;
  exited: Promise<unknown>;
  stop(): Promise<void>;
}

interface ServiceOptions {
  name: string;
  command: string;
  args: string[];
  environment?: Record<string, string>;
  healthUrl: string;
}

/** Resolves once `healthUrl` answers. The child is terminated when this process exits. */
export async function startService(options: ServiceOptions): Promise<Service> {
  const { name, command, args, environment, healthUrl } = options;
  const child = spawn(command, args, {
    cwd: ROOT_DIRECTORY,
    env: { ...process.env, ...environment },
    stdio: ['ignore', 'inherit', 'inherit'],
  });
  await once(child, 'spawn');

  const terminateChild = (): boolean => child.kill();
  process.on('exit', terminateChild);
  const exited = once(child, 'exit').finally(() => process.off('exit', terminateChild));

  await waitUntil(`${name} answers at ${healthUrl}`, () => {
    const exitStatus = child.exitCode ?? child.signalCode;
    if (exitStatus !== null) throw new Error(`${name} exited with ${exitStatus} during startup.`);
    return axios.get(healthUrl, { proxy: false, timeout: 5_000 }).catch(() => undefined);
  });

  return {
    name,
    exited,
    async stop() {
      terminateChild();
      await exited;
    },
  };
}
