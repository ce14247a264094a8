import { is, sql } from 'drizzle-orm';
import { getTableConfig, SQLiteTable } from 'drizzle-orm/sqlite-core';
import { readdirSync } from 'node:fs';
import path from 'node:path';

import { openSqlJsDatabase } from '../../../dev/standIns/sqlJsDatabase';
import { CONTACT_ID_COLUMNS } from '../../../src/services/database/contactLinkRepository';
import { insertGroup, readGroups } from '../../../src/services/database/groupRepository';
import { migrateDatabase, MIGRATIONS } from '../../../src/services/database/migrateDatabase';
import { createTestDatabase } from '../../support/createTestDatabase';

const SCHEMA_DIRECTORY = path.join(__dirname, '../../../src/services/database/schema');

function readDefinitions(database) {
  return database.all(sql`SELECT name, sql FROM sqlite_master ORDER BY name`);
}

async function openAtVersion(version) {
  const { database } = await openSqlJsDatabase();
  migrateDatabase(database, MIGRATIONS.slice(0, version));
  return database;
}

test('the migrations create exactly the columns of the Drizzle schema', async () => {
  const expectedColumns = readdirSync(SCHEMA_DIRECTORY)
    .flatMap((fileName) => Object.values(jest.requireActual(path.join(SCHEMA_DIRECTORY, fileName))))
    .filter((value) => is(value, SQLiteTable))
    .map(getTableConfig)
    .flatMap(({ name, columns }) =>
      columns.map((column) => `${name}.${column.name} ${column.getSQLType()} ${+column.notNull}`),
    );

  const actualColumns = (await createTestDatabase()).values(sql`
    SELECT t.name || '.' || c.name || ' ' || lower(c.type) || ' ' || c."notnull"
    FROM sqlite_master t, pragma_table_info(t.name) c
    WHERE t.type = 'table' AND t.name NOT LIKE 'sqlite%'`);

  expect(actualColumns.flat().sort()).toEqual(expectedColumns.sort());
});

test('every contact id column has an index, so a bulk delete or restore is linear', async () => {
  const database = await createTestDatabase();

  const steps = CONTACT_ID_COLUMNS.flatMap((column) =>
    database.all(sql`EXPLAIN QUERY PLAN SELECT * FROM ${column.table} WHERE ${column} = 'id'`),
  );

  expect(steps.filter(({ detail }) => !detail.startsWith('SEARCH'))).toEqual([]);
});

test('migrating from the first version equals a fresh install', async () => {
  const database = await openAtVersion(1);

  migrateDatabase(database);

  expect(readDefinitions(database)).toEqual(readDefinitions(await createTestDatabase()));
});

test('migrating keeps stored rows', async () => {
  const database = await openAtVersion(1);
  insertGroup(database, 'Family');

  migrateDatabase(database);

  expect(readGroups(database).map((group) => group.name)).toEqual(['Family']);
});

test('a failed migration is rolled back', async () => {
  const database = await createTestDatabase();
  const expectedDefinitions = readDefinitions(database);

  expect(() =>
    migrateDatabase(database, [...MIGRATIONS, ['CREATE TABLE extra (id)', 'NOT SQL']]),
  ).toThrow();

  expect(readDefinitions(database)).toEqual(expectedDefinitions);
});

test('a database from a newer release is refused', async () => {
  const database = await createTestDatabase();

  expect(() => migrateDatabase(database, MIGRATIONS.slice(0, 1))).toThrow(/user_version/);
});
