/** Runs the two steps of a native build that need no SDK: autolinking and codegen. */
const fs = require('node:fs');
const path = require('node:path');

const packageJson = require('../package.json');
const reactNativeConfig = require('../react-native.config');
const {
  BUILD_DIRECTORY,
  PLATFORMS,
  ROOT_DIRECTORY,
  runReactNativeCli,
  runReactNativeScript,
} = require('./project');

const getPackagePath = (name, ...segments) =>
  path.join(ROOT_DIRECTORY, 'node_modules', name, ...segments);

function hasNativeCode(name) {
  return (
    name !== 'react-native' &&
    fs.readdirSync(getPackagePath(name)).some(file => file.endsWith('.podspec'))
  );
}

function listNativePackages(platform) {
  const isExcluded = name =>
    reactNativeConfig.dependencies[name]?.platforms[platform] === null;
  return Object.keys(packageJson.dependencies).filter(
    name => hasNativeCode(name) && !isExcluded(name),
  );
}

function checkAutolinking(platform, packageNames) {
  const {project, dependencies} = JSON.parse(runReactNativeCli(['config']));
  if (!project[platform]) {
    throw new Error(`Autolinking found no ${platform} project.`);
  }
  const unlinkedNames = packageNames.filter(
    name => !dependencies[name]?.platforms[platform],
  );
  if (unlinkedNames.length > 0) {
    throw new Error(
      `Not autolinked on ${platform}: ${unlinkedNames.join(', ')}`,
    );
  }
}

/** Returns the number of specs that were generated. */
function checkCodegen(platform, packageNames) {
  const outputDirectory = path.join(BUILD_DIRECTORY, 'codegen', platform);
  fs.rmSync(outputDirectory, {recursive: true, force: true});
  runReactNativeScript('scripts/generate-codegen-artifacts.js', [
    `--path=${ROOT_DIRECTORY}`,
    `--targetPlatform=${platform}`,
    `--outputPath=${outputDirectory}`,
  ]);

  const generatedNames = fs
    .readdirSync(outputDirectory, {recursive: true})
    .map(file => path.parse(file).name);
  const specNames = packageNames
    .map(
      name => require(getPackagePath(name, 'package.json')).codegenConfig?.name,
    )
    .filter(Boolean);
  const missingNames = specNames.filter(name => !generatedNames.includes(name));
  if (missingNames.length > 0) {
    throw new Error(
      `Codegen wrote nothing on ${platform} for: ${missingNames.join(', ')}`,
    );
  }
  return specNames.length;
}

for (const platform of PLATFORMS) {
  const packageNames = listNativePackages(platform);
  checkAutolinking(platform, packageNames);
  const specCount = checkCodegen(platform, packageNames);
  console.log(
    `${platform}: ${packageNames.length} libraries linked, ${specCount} specs generated`,
  );
}
