const {spawnSync} = require('node:child_process');
const path = require('node:path');

const PLATFORMS = ['android', 'ios'];
const ROOT_DIRECTORY = path.resolve(__dirname, '..');
const BUILD_DIRECTORY = path.join(ROOT_DIRECTORY, 'build');
const REACT_NATIVE_DIRECTORY = path.dirname(
  require.resolve('react-native/package.json'),
);

/** Runs a script of the react-native package and returns its output. Throws if it fails. */
function runReactNativeScript(scriptPath, args) {
  const {status, stdout} = spawnSync(
    process.execPath,
    [path.join(REACT_NATIVE_DIRECTORY, scriptPath), ...args],
    {
      cwd: ROOT_DIRECTORY,
      encoding: 'utf8',
      stdio: ['ignore', 'pipe', 'inherit'],
    },
  );
  if (status !== 0) {
    throw new Error(
      `${scriptPath} ${args.join(' ')} exited with status ${status}:\n${stdout}`,
    );
  }
  return stdout;
}

const runReactNativeCli = args => runReactNativeScript('cli.js', args);

module.exports = {
  BUILD_DIRECTORY,
  PLATFORMS,
  ROOT_DIRECTORY,
  runReactNativeCli,
  runReactNativeScript,
};
