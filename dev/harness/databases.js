import {createHash, randomBytes} from 'node:crypto';
import {readdir, readFile} from 'node:fs/promises';
import path from 'node:path';
import pg from 'pg';
import {MIGRATIONS_DIRECTORY} from '../../server/src/db/migrateDatabase.js';
import {
  describeConnectionFailure,
  openDatabase,
} from '../../server/src/db/openDatabase.js';
import {StartupError} from '../../server/src/errors.js';
import {createLogger} from '../../server/src/logger.js';
import {loadEnvironmentFile} from '../../server/src/runProcess.js';

const DEFAULT_DATABASE_URL =
  'postgres://postgres:postgres@localhost:5432/firmpost_dev';
const TEMPLATE_PREFIX = 'firmpost_template_';

/** DATABASE_URL, or the URL of the database `name` on the same server. */
function getDatabaseUrl(name) {
  loadEnvironmentFile();
  const url = new URL(process.env.DATABASE_URL || DEFAULT_DATABASE_URL);
  url.pathname = name ?? url.pathname;
  return url.href;
}

function suggestFix(databaseUrl, error) {
  const isAuthenticationFailure = error.code?.startsWith('28');
  const command = isAuthenticationFailure
    ? `Give the role the password in DATABASE_URL:\n  sudo -u postgres psql -c '\\password ${new URL(databaseUrl).username}'`
    : 'Start it:\n  sudo service postgresql start   (macOS: brew services start postgresql)';
  return `${command}\nOr set DATABASE_URL in .env to a server and a role that can create databases.`;
}

/** Runs `operation` on the maintenance database, one caller at a time across processes. */
async function runMaintenance(operation) {
  const databaseUrl = getDatabaseUrl('postgres');
  const client = new pg.Client(databaseUrl);
  try {
    await client.connect();
  } catch (error) {
    throw new StartupError(
      `${describeConnectionFailure(databaseUrl, error)}\n${suggestFix(databaseUrl, error)}`,
    );
  }
  try {
    await client.query(
      "select pg_advisory_lock(hashtext('firmpost databases'))",
    );
    return await operation(client);
  } finally {
    await client.end();
  }
}

async function listDatabaseNames(client) {
  const {rows} = await client.query('select datname from pg_database');
  return rows.map(row => row.datname);
}

async function hashMigrations() {
  const hash = createHash('sha256');
  for (const fileName of (await readdir(MIGRATIONS_DIRECTORY)).sort()) {
    hash
      .update(fileName)
      .update(await readFile(path.join(MIGRATIONS_DIRECTORY, fileName)));
  }
  return hash.digest('hex').slice(0, 12);
}

async function dropDatabases(client, namePrefix) {
  const names = await listDatabaseNames(client);
  for (const name of names.filter(each => each.startsWith(namePrefix))) {
    await client.query(
      `drop database ${pg.escapeIdentifier(name)} with (force)`,
    );
  }
}

async function ensureTemplate(client) {
  const templateName = TEMPLATE_PREFIX + (await hashMigrations());
  if ((await listDatabaseNames(client)).includes(templateName)) {
    return templateName;
  }
  await dropDatabases(client, TEMPLATE_PREFIX);
  // Renamed last, so that a failed migration leaves no template that looks complete.
  const partialName = `${TEMPLATE_PREFIX}partial`;
  await client.query(
    `create database ${partialName} template template0 encoding 'UTF8'`,
  );
  const {db} = await openDatabase(
    {databaseUrl: getDatabaseUrl(partialName)},
    createLogger('error'),
  );
  await db.destroy();
  await client.query(`alter database ${partialName} rename to ${templateName}`);
  return templateName;
}

/** Creates the database that DATABASE_URL names, if it is missing. */
export async function ensureDevDatabase() {
  const url = getDatabaseUrl();
  const name = decodeURIComponent(new URL(url).pathname.slice(1));
  await runMaintenance(async client => {
    if (!(await listDatabaseNames(client)).includes(name)) {
      await client.query(
        `create database ${pg.escapeIdentifier(name)} template template0 encoding 'UTF8'`,
      );
    }
  });
  return {url};
}

async function copyDatabase(client, templateName) {
  const name = `firmpost_temporary_${randomBytes(6).toString('hex')}`;
  await client.query(`create database ${name} template ${templateName}`);
  return {
    url: getDatabaseUrl(name),
    drop: () =>
      runMaintenance(newClient =>
        newClient.query(`drop database ${name} with (force)`),
      ),
  };
}

/** Creates an empty, migrated database on the server that DATABASE_URL names. */
export function createTemporaryDatabase() {
  return runMaintenance(async client =>
    copyDatabase(client, await ensureTemplate(client)),
  );
}

/**
 * Creates a temporary database with the rows that `seedDatabase(url)` writes. They are cached under
 * `seedName` until a migration changes.
 */
export async function createSeededDatabase(seedName, seedDatabase) {
  const namePrefix = `firmpost_seeded_${seedName}_`;
  const templateName = namePrefix + (await hashMigrations());
  if (!(await runMaintenance(listDatabaseNames)).includes(templateName)) {
    const partialName = `${namePrefix}partial`;
    await runMaintenance(async client => {
      await dropDatabases(client, namePrefix);
      await client.query(
        `create database ${partialName} template ${await ensureTemplate(client)}`,
      );
    });
    await seedDatabase(getDatabaseUrl(partialName));
    await runMaintenance(client =>
      client.query(`alter database ${partialName} rename to ${templateName}`),
    );
  }
  return runMaintenance(client => copyDatabase(client, templateName));
}
