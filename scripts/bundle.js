// Checks everything in a release build that needs no platform SDK. Output goes to build/.
import {execFileSync} from 'node:child_process';
import {mkdirSync, readFileSync, rmSync, statSync} from 'node:fs';
import {createRequire} from 'node:module';
import path from 'node:path';

const require = createRequire(import.meta.url);

const PROJECT_ROOT = path.resolve(import.meta.dirname, '..');
const OUTPUT_DIRECTORY = path.join(PROJECT_ROOT, 'build');
const PLATFORMS = ['ios', 'android'];
const SHIPPED_SOURCE_PATTERN =
  /^(node_modules\/|(src|common)\/(?!.*(__tests__|\.test\.))|(index\.js|App\.jsx|app\.json)$)/;
const HERMESC_PATHS = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

function getPackageDirectory(packageName) {
  return path.dirname(require.resolve(`${packageName}/package.json`));
}

function runReactNative(command, options = {}) {
  const cliPath = path.join(getPackageDirectory('react-native'), 'cli.js');
  const flags = Object.entries(options).flatMap(([name, value]) => [
    `--${name}`,
    value,
  ]);
  return execFileSync(process.execPath, [cliPath, command, ...flags], {
    cwd: PROJECT_ROOT,
    encoding: 'utf8',
  });
}

function checkAutolinking() {
  const libraries = Object.values(
    JSON.parse(runReactNative('config')).dependencies,
  );
  const unlinkedNames = libraries
    .filter(library => PLATFORMS.some(platform => !library.platforms[platform]))
    .map(library => library.name);
  if (unlinkedNames.length > 0) {
    throw new Error(
      `Not autolinked on both platforms: ${unlinkedNames.join(', ')}`,
    );
  }
  console.log(`Autolinking: ${libraries.length} native libraries`);
}

function checkCodegen() {
  runReactNative('codegen', {
    path: PROJECT_ROOT,
    platform: 'all',
    outputPath: path.join(OUTPUT_DIRECTORY, 'codegen'),
  });
  console.log('Codegen: succeeded');
}

function checkBundleSources(sourceMapPath) {
  const {sources} = JSON.parse(readFileSync(sourceMapPath, 'utf8'));
  const unexpectedSources = sources
    .filter(source => path.isAbsolute(source))
    .map(source =>
      path.relative(PROJECT_ROOT, source).replaceAll(path.sep, '/'),
    )
    .filter(source => !SHIPPED_SOURCE_PATTERN.test(source));
  if (unexpectedSources.length > 0) {
    throw new Error(
      `The release bundle contains development code: ${unexpectedSources.join(', ')}`,
    );
  }
}

function compileBytecode(bundlePath, bytecodePath) {
  const hermescPath = path.join(
    getPackageDirectory('hermes-compiler'),
    'hermesc',
    HERMESC_PATHS[process.platform],
  );
  execFileSync(hermescPath, [
    '-emit-binary',
    '-O',
    '-w',
    `-out=${bytecodePath}`,
    bundlePath,
  ]);
}

function buildBundle(platform) {
  const bundlePath = path.join(OUTPUT_DIRECTORY, `${platform}.jsbundle`);
  const sourceMapPath = `${bundlePath}.map`;
  const bytecodePath = path.join(OUTPUT_DIRECTORY, `${platform}.hbc`);
  runReactNative('bundle', {
    platform,
    dev: 'false',
    // Gradle and Xcode also leave minification to hermesc.
    minify: 'false',
    'entry-file': 'index.js',
    'bundle-output': bundlePath,
    'sourcemap-output': sourceMapPath,
    'assets-dest': path.join(OUTPUT_DIRECTORY, platform),
  });
  checkBundleSources(sourceMapPath);
  compileBytecode(bundlePath, bytecodePath);
  const megabytes = (statSync(bytecodePath).size / 1e6).toFixed(1);
  console.log(`${platform}: ${megabytes} MB of Hermes bytecode`);
}

rmSync(OUTPUT_DIRECTORY, {recursive: true, force: true});
mkdirSync(OUTPUT_DIRECTORY);
checkAutolinking();
checkCodegen();
PLATFORMS.forEach(buildBundle);
