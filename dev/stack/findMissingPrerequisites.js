const {existsSync} = require('node:fs');
const path = require('node:path');
const {runSql} = require('./commands');
const {SERVER_BIN_DIRECTORY} = require('./createStack');

const ROLE_HINT =
  'Start PostgreSQL and give your user a role that can create databases (sudo -u postgres createuser --createdb "$USER"), or set PGHOST, PGPORT, PGUSER and PGPASSWORD.';

function checkServerPackages() {
  if (existsSync(path.join(SERVER_BIN_DIRECTORY, 'gunicorn'))) {
    return null;
  }
  return "The server's packages are missing. Run:\n  micromamba create -y -p ./server/.venv -f server/conda-linux-64.lock.yml";
}

function checkPostgres() {
  try {
    const canCreateDatabases = runSql(
      'postgres',
      'SELECT rolcreatedb OR rolsuper FROM pg_roles WHERE rolname = current_user',
    );
    return canCreateDatabases === 't'
      ? null
      : 'Your PostgreSQL role cannot create databases. Grant it CREATEDB, or set PGUSER.';
  } catch (error) {
    return error.code === 'ENOENT'
      ? 'psql is not on PATH. Install PostgreSQL 15 or later, with its client.'
      : `Cannot connect to PostgreSQL.\n${error.stderr}${ROLE_HINT}`;
  }
}

/** Returns one message, with its remedy, for each missing prerequisite. */
function findMissingPrerequisites() {
  return [checkServerPackages(), checkPostgres()].filter(Boolean);
}

module.exports = {findMissingPrerequisites};
