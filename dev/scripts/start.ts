import { isPortFree } from '../backend/ports';
import type { ServerInfo } from '../backend/server';
import { DEVICE_PASSCODE, OWNER_LOGIN, TELLER_LOGIN } from '../testLogins';
import { startExpo } from './expo';
import { readSettings, type Settings } from './settings';
import { startBackend } from './startBackend';

async function assertPortsFree({ ports }: Settings): Promise<void> {
  for (const [variable, port] of Object.entries(ports)) {
    if (await isPortFree(port)) continue;
    throw new Error(`Port ${port} is in use. Stop what is using it, or set ${variable}.`);
  }
}

function printSummary({ host, isLan, ports }: Settings, server: ServerInfo): void {
  const metroUrl = `http://${host}:${ports.METRO_PORT}`;
  console.log(`
Mizan is running. Ctrl-C stops it.

  Browser preview     http://localhost:${ports.PREVIEW_PORT}
  Development client  exp+mizan://expo-development-client/?url=${encodeURIComponent(metroUrl)}
  API                 http://${host}:${ports.BIND_ADDRESS}
  Mail catcher        ${server.mailCatcherUrl}

  Owner               ${OWNER_LOGIN.email}   ${OWNER_LOGIN.password}
  Teller              ${TELLER_LOGIN.email}  ${TELLER_LOGIN.password}
  Preview passcode    ${DEVICE_PASSCODE}
`);
  if (!isLan) console.log('For a phone on this network, run: npm run dev -- --lan\n');
}

async function runDevelopmentStack(): Promise<never> {
  const settings = readSettings();
  const { host, isLan, ports } = settings;
  await assertPortsFree(settings);
  const { server, mailCatcher } = await startBackend(settings);
  const bundlers = await Promise.all([
    startExpo({
      name: 'Expo for the development client',
      port: ports.METRO_PORT,
      args: ['--dev-client', isLan ? '--lan' : '--localhost'],
      environment: {
        APP_VARIANT: 'development',
        MIZAN_API_URL: `http://${host}:${ports.BIND_ADDRESS}`,
        REACT_NATIVE_PACKAGER_HOSTNAME: host,
      },
    }),
    startExpo({
      name: 'Expo for the preview',
      port: ports.PREVIEW_PORT,
      args: ['--localhost', 'dev'],
      environment: { EXPO_PUBLIC_API_URL: server.apiUrl },
    }),
  ]);
  printSummary(settings, server);

  const services = [server, mailCatcher, ...bundlers];
  const exitedName = await Promise.race(
    services.map(({ name, exited }) => exited.then(() => name))
  );
  throw new Error(`${exitedName} exited.`);
}

// A signal's default action would skip the exit handlers that terminate the child processes.
for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => process.exit(0));

runDevelopmentStack().catch((error: Error) => {
  console.error(error.message);
  process.exit(1);
});
