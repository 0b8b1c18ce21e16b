import path from 'node:path';
import { createDatabaseIfMissing, runQuery } from '../backend/database';
import { type MailCatcher, startMailCatcher } from '../backend/mailCatcher';
import { buildServer, type ServerInfo, type ServerOptions, startServer } from '../backend/server';
import type { Service } from '../backend/service';
import { seedOffice } from '../seed/seedOffice';
import { DATA_DIRECTORY, type Settings } from './settings';

async function seedIfEmpty(options: ServerOptions): Promise<void> {
  // A server of its own, so that the invitations reach the mail catcher even if SMTP_URL is set.
  const environment = { ...options.environment, SMTP_URL: options.mailCatcher.smtpUrl };
  const server = await startServer({ ...options, environment });
  const businesses = await runQuery(environment.DATABASE_URL, 'SELECT id FROM businesses LIMIT 1');
  if (businesses.length === 0) {
    console.log('Seeding the sample office');
    await seedOffice(server);
  }
  await server.stop();
}

export async function startBackend({
  ports,
  serverEnvironment: environment,
}: Settings): Promise<{ server: ServerInfo & Service; mailCatcher: MailCatcher }> {
  await createDatabaseIfMissing(environment.DATABASE_URL);
  const binaryPath = buildServer();
  const mailCatcher = await startMailCatcher({
    smtpPort: ports.MAIL_SMTP_PORT,
    webPort: ports.MAIL_WEB_PORT,
    mailDirectory: path.join(DATA_DIRECTORY, 'mail'),
  });
  const options = { binaryPath, mailCatcher, environment };
  await seedIfEmpty(options);
  return { server: await startServer(options), mailCatcher };
}
