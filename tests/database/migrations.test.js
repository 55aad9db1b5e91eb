import {createHeadlessPlatform} from '../../dev/testing/createHeadlessPlatform';
import {createDatabase} from '../../src/database/createDatabase';
import {MIGRATIONS} from '../../src/database/migrations';
import {listOutboxEntries} from '../../src/database/outboxRepository';

test('a movement queued under the first schema is in the outbox after an update', async () => {
  const platform = createHeadlessPlatform();
  const connection = await platform.sqlite.open();
  const statements = [
    ...MIGRATIONS[0],
    'PRAGMA user_version = 1',
    `INSERT INTO metadata VALUES ('serverId', '"server"')`,
    `INSERT INTO movements (id, server_id, device_id, employee_id, type, handed_over_at, body, labels)
     VALUES ('movement', 'server', 'device', 'employee', 'issue', 0, '{"id": "movement"}', '{}')`,
  ];
  for (const statement of statements) {
    await connection.execute(statement, []);
  }

  const database = createDatabase(platform);
  await database.open();

  expect(await database.read(listOutboxEntries)).toEqual([
    {body: {id: 'movement'}, internalErrorCount: 0, internalErrorAt: null},
  ]);
});
