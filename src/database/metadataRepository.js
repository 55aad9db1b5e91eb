const DEFAULT_METADATA = {
  serverId: null,
  device: null,
  point: null,
  organisation: null,
  cursor: null,
  snapshotAt: null,
  clockOffsetMs: 0,
  isCompactionDue: false,
};

export async function getMetadata(sql) {
  const rows = await sql.selectAll('SELECT key, value FROM metadata');
  const entries = rows.map(({key, value}) => [key, JSON.parse(value)]);
  return {...DEFAULT_METADATA, ...Object.fromEntries(entries)};
}

export async function updateMetadata(sql, changes) {
  for (const [key, value] of Object.entries(changes)) {
    await sql.execute(
      'INSERT OR REPLACE INTO metadata (key, value) VALUES (?, ?)',
      [key, JSON.stringify(value)],
    );
  }
}

export async function deleteMetadata(sql) {
  await sql.execute('DELETE FROM metadata');
}
