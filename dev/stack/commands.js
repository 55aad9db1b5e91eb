const {execFileSync} = require('node:child_process');
const path = require('node:path');
const {ROOT_DIRECTORY, SERVER_DIRECTORY} = require('./createStack');

function runServerCommand(stack, command, args) {
  return execFileSync(command, args, {
    cwd: SERVER_DIRECTORY,
    env: {...process.env, ...stack.env, PYTHONPATH: SERVER_DIRECTORY},
    encoding: 'utf8',
    stdio: 'pipe',
  });
}

function runFlask(stack, ...args) {
  return runServerCommand(stack, 'flask', ['--app', 'kitpoint', ...args]);
}

/** Runs SQL through psql and returns its unaligned output. */
function runSql(databaseName, sql) {
  const args = ['-XqAt', '-v', 'ON_ERROR_STOP=1', '-c', sql, databaseName];
  return execFileSync('psql', args, {encoding: 'utf8', stdio: 'pipe'}).trim();
}

function hasDatabase(databaseName) {
  const sql = `SELECT 1 FROM pg_database WHERE datname = '${databaseName}'`;
  return runSql('postgres', sql) === '1';
}

function createDatabase(databaseName, templateName = 'template0') {
  runSql(
    'postgres',
    `CREATE DATABASE ${databaseName} TEMPLATE ${templateName} ENCODING 'UTF8'`,
  );
}

/** Avoids WITH (FORCE), which fails for an ordinary role while autovacuum is connected. */
function dropDatabase(databaseName) {
  if (!hasDatabase(databaseName)) {
    return;
  }
  runSql('postgres', `ALTER DATABASE ${databaseName} ALLOW_CONNECTIONS false`);
  runSql(
    'postgres',
    `SELECT pg_terminate_backend(pid) FROM pg_stat_activity
     WHERE datname = '${databaseName}' AND usename = current_user`,
  );
  runSql('postgres', `DROP DATABASE ${databaseName}`);
}

function getSampleFacesDirectory(stack) {
  return path.join(stack.dataDirectory, 'public/faces');
}

function writeSampleFaces(stack) {
  runServerCommand(stack, 'python', [
    'tests/sample_faces.py',
    getSampleFacesDirectory(stack),
  ]);
}

/** Fills a migrated database with the demo site, unless it is there already. */
function seedDemoSite(stack) {
  runServerCommand(stack, 'python', [
    path.join(ROOT_DIRECTORY, 'dev/seed/seed_demo_site.py'),
    getSampleFacesDirectory(stack),
  ]);
}

module.exports = {
  createDatabase,
  dropDatabase,
  getSampleFacesDirectory,
  hasDatabase,
  runFlask,
  runSql,
  seedDemoSite,
  writeSampleFaces,
};
