import { randomBytes } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import {
  createDatabaseIfMissing,
  dropDatabase,
  getLocalDatabaseUrl,
  replaceDatabaseName,
} from '../../dev/backend/database';
import { startMailCatcher } from '../../dev/backend/mailCatcher';
import { findFreePort, LOOPBACK_HOST } from '../../dev/backend/ports';
import { buildServer, type ServerInfo, startServer } from '../../dev/backend/server';

type Cleanup = () => Promise<void>;

/**
 * Starts the real server on a free port, with its own database, photo directory and mail catcher,
 * and returns the function that removes them. Call it in a test runner's global setup, so that the
 * worker processes inherit the server's address.
 */
export async function startSharedTestServer(corsOrigins: string[] = []): Promise<Cleanup> {
  const cleanups: Cleanup[] = [];
  const runCleanups: Cleanup = async () => {
    for (const cleanup of cleanups.splice(0).reverse()) await cleanup();
  };

  try {
    const databaseUrl = replaceDatabaseName(
      process.env.DATABASE_URL ?? getLocalDatabaseUrl('postgres'),
      `mizan_test_${randomBytes(6).toString('hex')}`
    );
    await createDatabaseIfMissing(databaseUrl);
    cleanups.push(() => dropDatabase(databaseUrl));

    const dataDirectory = await mkdtemp(path.join(tmpdir(), 'mizan-test-'));
    cleanups.push(() => rm(dataDirectory, { recursive: true, force: true }));

    const mailCatcher = await startMailCatcher({
      smtpPort: await findFreePort(),
      webPort: await findFreePort(),
      mailDirectory: path.join(dataDirectory, 'mail'),
    });
    cleanups.push(mailCatcher.stop);

    const server = await startServer({
      binaryPath: buildServer(),
      mailCatcher,
      environment: {
        DATABASE_URL: databaseUrl,
        BIND_ADDRESS: `${LOOPBACK_HOST}:${await findFreePort()}`,
        PHOTO_DIRECTORY: path.join(dataDirectory, 'photos'),
        CORS_ORIGINS: corsOrigins.join(','),
        DATABASE_MAX_CONNECTIONS: '5',
      },
    });
    cleanups.push(server.stop);
    process.env.MIZAN_TEST_SERVER = JSON.stringify(server);
    return runCleanups;
  } catch (error) {
    await runCleanups();
    throw error;
  }
}

export function getSharedTestServer(): ServerInfo {
  const json = process.env.MIZAN_TEST_SERVER;
  if (!json) throw new Error('The global setup has not called startSharedTestServer.');
  return JSON.parse(json);
}
