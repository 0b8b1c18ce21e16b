import { userInfo } from 'node:os';
import { Client, DatabaseError, defaults, escapeIdentifier, escapeLiteral } from 'pg';

// pg's own default is the USER variable, which containers often leave unset.
defaults.user = userInfo().username;

function parseDatabaseUrl(databaseUrl: string): URL {
  const url = URL.parse(databaseUrl);
  if (!url) throw new Error('DATABASE_URL must have the form postgres://USER@HOST:PORT/DATABASE.');
  return url;
}

export function getLocalDatabaseUrl(databaseName: string): string {
  const username = encodeURIComponent(process.env.PGUSER ?? userInfo().username);
  return `postgres://${username}@localhost:5432/${databaseName}`;
}

export function replaceDatabaseName(databaseUrl: string, databaseName: string): string {
  const url = parseDatabaseUrl(databaseUrl);
  url.pathname = databaseName;
  return url.href;
}

function getDatabaseName(databaseUrl: string): string {
  return decodeURIComponent(parseDatabaseUrl(databaseUrl).pathname.slice(1));
}

export async function runQuery(
  databaseUrl: string,
  sql: string,
  values: string[] = []
): Promise<Record<string, string>[]> {
  const client = new Client({ connectionString: databaseUrl, connectionTimeoutMillis: 5_000 });
  await client.connect().catch((error: Error) => {
    const isRefusal = error instanceof DatabaseError || error.message.startsWith('SASL');
    const problem = isRefusal
      ? `refused the connection as "${client.user}" (${error.message}). Set DATABASE_URL.`
      : 'does not answer. Start it, or set DATABASE_URL.';
    void client.end();
    throw new Error(`PostgreSQL at ${client.host}:${client.port} ${problem}`);
  });
  try {
    return (await client.query(sql, values)).rows;
  } finally {
    await client.end();
  }
}

export async function createDatabaseIfMissing(databaseUrl: string): Promise<void> {
  const name = getDatabaseName(databaseUrl);
  const adminUrl = replaceDatabaseName(databaseUrl, 'postgres');
  const existing = await runQuery(adminUrl, 'SELECT 1 FROM pg_database WHERE datname = $1', [name]);
  if (existing.length > 0) return;

  // pg_trgm indexes Arabic and Hebrew only under a UTF-8 locale, whose name varies by system.
  const [collation] = await runQuery(
    adminUrl,
    'SELECT collctype FROM pg_collation WHERE collctype ~* $1 ORDER BY collctype',
    ['^(C|en_US)\\.utf-?8$']
  );
  const locale = escapeLiteral(collation?.collctype ?? 'C.UTF-8');
  await runQuery(
    adminUrl,
    `CREATE DATABASE ${escapeIdentifier(name)} TEMPLATE template0 ENCODING 'UTF8' LOCALE ${locale}`
  );
}

export async function dropDatabase(databaseUrl: string): Promise<void> {
  const name = escapeIdentifier(getDatabaseName(databaseUrl));
  const adminUrl = replaceDatabaseName(databaseUrl, 'postgres');
  await runQuery(adminUrl, `DROP DATABASE IF EXISTS ${name} WITH (FORCE)`);
}
