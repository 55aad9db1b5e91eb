const path = require('node:path');

const ROOT_DIRECTORY = path.resolve(__dirname, '../..');
const SERVER_DIRECTORY = path.join(ROOT_DIRECTORY, 'server');
const SERVER_BIN_DIRECTORY = path.join(SERVER_DIRECTORY, '.venv/bin');

/**
 * Describes one local deployment: its addresses, its environment and the
 * command of each process. `npm run dev` and the browser tests each have one.
 */
function createStack({databaseName, ports, apiHost = '127.0.0.1'}) {
  const dataDirectory = path.join(ROOT_DIRECTORY, '.data', databaseName);
  const urls = {
    api: `http://127.0.0.1:${ports.api}`,
    preview: `http://localhost:${ports.preview}`,
    mailbox: `http://127.0.0.1:${ports.mailbox}`,
  };

  const env = {
    PATH: [
      path.join(ROOT_DIRECTORY, 'node_modules/.bin'),
      SERVER_BIN_DIRECTORY,
      process.env.PATH,
    ].join(path.delimiter),
    // With no host or user in the URL, libpq's own variables supply them.
    DATABASE_URL: `postgresql:///${databaseName}`,
    REDIS_URL: `redis://127.0.0.1:${ports.valkey}/0`,
    SECRET_KEY: `local-only-secret-for-the-database-${databaseName}`,
    MEDIA_DIRECTORY: path.join(dataDirectory, 'media'),
    MAIL_SERVER: '127.0.0.1',
    MAIL_PORT: String(ports.smtp),
    MAIL_DEFAULT_SENDER: 'kitpoint@example.com',
    REQUIRE_TLS: 'false',
    WEB_CONCURRENCY: '2',
    PASSKEY_DOMAIN: 'localhost',
    PASSKEY_EXTRA_ORIGINS: urls.preview,
    SIGN_IN_LIMIT_PER_EMAIL: '1000 per minute',
    API_URL: urls.api,
    DATA_DIRECTORY: dataDirectory,
    PREVIEW_PORT: String(ports.preview),
  };

  const commands = {
    valkey: `valkey-server --bind 127.0.0.1 --port ${ports.valkey} --save '' --loglevel warning`,
    mailpit: `mailpit --quiet --disable-version-check --smtp-disable-rdns --listen 127.0.0.1:${ports.mailbox} --smtp 127.0.0.1:${ports.smtp}`,
    api: `gunicorn --bind ${apiHost}:${ports.api} 'kitpoint:create_app()'`,
    worker:
      'celery --quiet --app kitpoint.worker worker --pool solo --without-mingle --without-gossip',
  };

  return {databaseName, dataDirectory, ports, urls, env, commands};
}

module.exports = {
  createStack,
  ROOT_DIRECTORY,
  SERVER_BIN_DIRECTORY,
  SERVER_DIRECTORY,
};
