const path = require('node:path');
const {setTimeout} = require('node:timers/promises');
const concurrently = require('concurrently');
const logins = require('./seed/logins.json');
const {
  createDatabase,
  hasDatabase,
  runFlask,
  seedDemoSite,
  writeSampleFaces,
} = require('./stack/commands');
const {
  createStack,
  ROOT_DIRECTORY,
  SERVER_DIRECTORY,
} = require('./stack/createStack');
const {findMissingPrerequisites} = require('./stack/findMissingPrerequisites');

const METRO_URL = 'http://localhost:8081';

const stack = createStack({
  databaseName: 'kitpoint_dev',
  ports: {api: 8000, preview: 5173, valkey: 6390, smtp: 1025, mailbox: 8025},
  apiHost: process.env.DEV_API_HOST,
});

function prepareDatabase() {
  console.log(`Preparing the database ${stack.databaseName}…`);
  if (!hasDatabase(stack.databaseName)) {
    createDatabase(stack.databaseName);
  }
  runFlask(stack, 'db', 'upgrade');
  writeSampleFaces(stack);
  seedDemoSite(stack);
}

async function waitUntilServing(url) {
  while (!(await fetch(url).catch(() => null))?.ok) {
    await setTimeout(500);
  }
}

/** Prints last, so that the processes' start-up output does not bury it. */
async function printAddresses() {
  await waitUntilServing(`${stack.urls.preview}/health`);
  await waitUntilServing(`${METRO_URL}/status`);
  console.log(`
  Preview        ${stack.urls.preview}/preview/
  Mailbox        ${stack.urls.mailbox}  (sign-in codes arrive here)
  API            ${stack.urls.api}
  Metro          ${METRO_URL}

  Administrator  ${logins.admin.email}
  Operator       ${logins.operator.email}
`);
}

function startProcesses() {
  const schedulePath = path.join(stack.dataDirectory, 'beat-schedule');
  const serverCommands = {
    ...stack.commands,
    api: `${stack.commands.api} --reload`,
    worker: `${stack.commands.worker} --beat --schedule '${schedulePath}'`,
  };
  const appCommands = {
    metro: 'react-native start --no-interactive',
    preview: 'vite --config dev/preview/vite.config.mjs --logLevel warn',
  };
  const describeProcesses = (commands, cwd) =>
    Object.entries(commands).map(([name, command]) => ({
      name,
      command,
      cwd,
      env: stack.env,
    }));

  return concurrently(
    [
      ...describeProcesses(serverCommands, SERVER_DIRECTORY),
      ...describeProcesses(appCommands, ROOT_DIRECTORY),
    ],
    {killOthersOn: ['failure'], prefixColors: 'auto'},
  ).result;
}

const problems = findMissingPrerequisites();
if (problems.length > 0) {
  console.error(problems.join('\n\n'));
  process.exit(1);
}
prepareDatabase();
startProcesses().then(
  () => process.exit(0),
  () => process.exit(1),
);
printAddresses();
