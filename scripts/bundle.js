/** Builds the release bundle of each platform into build/ and compiles it to Hermes bytecode. */
const {execFileSync} = require('node:child_process');
const fs = require('node:fs');
const path = require('node:path');

const {
  BUILD_DIRECTORY,
  PLATFORMS,
  ROOT_DIRECTORY,
  runReactNativeCli,
} = require('./project');

const DEVELOPMENT_DIRECTORIES = ['dev', 'e2e', 'tests'];
const HERMESC_PATHS = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

/** Returns the sources, relative to the project, that a release must not contain. */
function findDevelopmentSources(sources) {
  return sources
    .map(source =>
      path.relative(ROOT_DIRECTORY, path.resolve(ROOT_DIRECTORY, source)),
    )
    .filter(source =>
      DEVELOPMENT_DIRECTORIES.includes(source.split(path.sep)[0]),
    );
}

function compileBytecode(bundlePath, bytecodePath) {
  const compilerDirectory = path.dirname(
    require.resolve('hermes-compiler/package.json'),
  );
  const hermescPath = path.join(
    compilerDirectory,
    'hermesc',
    HERMESC_PATHS[process.platform],
  );
  execFileSync(
    hermescPath,
    ['-O', '-w', '-emit-binary', '-out', bytecodePath, bundlePath],
    {
      stdio: 'inherit',
    },
  );
}

function buildBundle(platform) {
  const outputDirectory = path.join(BUILD_DIRECTORY, platform);
  const bundlePath = path.join(outputDirectory, 'index.bundle');
  const sourceMapPath = `${bundlePath}.map`;
  const bytecodePath = path.join(outputDirectory, 'index.hbc');
  fs.rmSync(outputDirectory, {recursive: true, force: true});
  fs.mkdirSync(outputDirectory, {recursive: true});

  runReactNativeCli([
    'bundle',
    `--platform=${platform}`,
    '--dev=false',
    // Gradle and Xcode also leave minification to hermesc.
    '--minify=false',
    '--entry-file=index.js',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${sourceMapPath}`,
    `--assets-dest=${outputDirectory}`,
  ]);

  const {sources} = JSON.parse(fs.readFileSync(sourceMapPath, 'utf8'));
  const developmentSources = findDevelopmentSources(sources);
  if (developmentSources.length > 0) {
    throw new Error(
      `The ${platform} bundle contains development code: ${developmentSources.join(', ')}`,
    );
  }

  compileBytecode(bundlePath, bytecodePath);
  const megabytes = (fs.statSync(bytecodePath).size / 1e6).toFixed(1);
  console.log(
    `${platform}: ${sources.length} modules, ${megabytes} MB of Hermes bytecode`,
  );
}

if (require.main === module) {
  PLATFORMS.forEach(buildBundle);
}

module.exports = {findDevelopmentSources};
