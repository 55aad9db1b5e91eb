import {cpSync, mkdirSync, rmSync} from 'node:fs';
import logins from '../../dev/seed/logins.json';
import {
  createDatabase,
  dropDatabase,
  hasDatabase,
  runFlask,
  seedDemoSite,
} from '../../dev/stack/commands';
import {stack} from './stack';

/** How each site that a test can start from is built, after the migrations. */
const SITE_BUILDERS = {
  empty: () => {},
  admin: templateStack =>
    runFlask(
      templateStack,
      'create-admin',
      logins.admin.email,
      logins.admin.name,
    ),
  demo: seedDemoSite,
};

function getTemplateStack(site) {
  const databaseName = `${stack.databaseName}_${site}`;
  const env = {
    ...stack.env,
    DATABASE_URL: `postgresql:///${databaseName}`,
    MEDIA_DIRECTORY: `${stack.env.MEDIA_DIRECTORY}-${site}`,
  };
  return {...stack, databaseName, env};
}

function buildTemplate(site) {
  const templateStack = getTemplateStack(site);
  mkdirSync(templateStack.env.MEDIA_DIRECTORY, {recursive: true});
  createDatabase(templateStack.databaseName);
  try {
    runFlask(templateStack, 'db', 'upgrade');
    SITE_BUILDERS[site](templateStack);
  } catch (error) {
    dropDatabase(templateStack.databaseName);
    throw error;
  }
}

/** Replaces the running server's database and media with `site`. */
export function resetSite(site) {
  const templateStack = getTemplateStack(site);
  if (!hasDatabase(templateStack.databaseName)) {
    buildTemplate(site);
  }
  dropDatabase(stack.databaseName);
  createDatabase(stack.databaseName, templateStack.databaseName);
  rmSync(stack.env.MEDIA_DIRECTORY, {recursive: true, force: true});
  cpSync(templateStack.env.MEDIA_DIRECTORY, stack.env.MEDIA_DIRECTORY, {
    recursive: true,
  });
}

export function deleteSites() {
  const stacks = [stack, ...Object.keys(SITE_BUILDERS).map(getTemplateStack)];
  stacks.forEach(({databaseName, env}) => {
    dropDatabase(databaseName);
    rmSync(env.MEDIA_DIRECTORY, {recursive: true, force: true});
  });
}
