/** Checks the phone builds as far as is possible without a native SDK. See docs/phones.md. */
import assert from 'node:assert/strict';
import { execFile } from 'node:child_process';
import fs from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';

const ROOT_DIRECTORY = fileURLToPath(new URL('../..', import.meta.url));
const OUTPUT_DIRECTORY = path.join(ROOT_DIRECTORY, '.cache/phone');
const PLATFORMS = ['android', 'ios'];
const API_URL = 'https://api.example.com';
const NON_RELEASE_DIRECTORIES = ['bench', 'dev', 'server', 'test'];
const HERMES_BINARIES = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

const runFile = promisify(execFile);

const readJson = filePath => JSON.parse(fs.readFileSync(filePath, 'utf8'));

const getPackageDirectory = name =>
  path.join(ROOT_DIRECTORY, 'node_modules', name);

const CLI_PATH = path.join(getPackageDirectory('react-native'), 'cli.js');

const runReactNative = args =>
  runFile(process.execPath, [CLI_PATH, ...args], {
    cwd: ROOT_DIRECTORY,
    env: { ...process.env, WRENWAY_API_URL: API_URL },
  });

/** Resolves to the bundle's path and the paths of its modules, relative to the project. */
const buildBundle = async ({ platform, entryFile, isDebug }) => {
  const bundlePath = path.join(
    OUTPUT_DIRECTORY,
    `${platform}.${isDebug ? 'debug' : 'release'}.bundle`,
  );
  await runReactNative([
    'bundle',
    `--platform=${platform}`,
    `--entry-file=${entryFile}`,
    `--dev=${isDebug}`,
    // Gradle and Xcode also leave minification to Hermes.
    '--minify=false',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${bundlePath}.map`,
    `--assets-dest=${path.join(OUTPUT_DIRECTORY, platform)}`,
  ]);
  const modulePaths = readJson(`${bundlePath}.map`).sources.map(source =>
    path.relative(ROOT_DIRECTORY, source),
  );
  assert(
    modulePaths.includes(path.normalize(entryFile)),
    `Source map of ${bundlePath} does not list ${entryFile}`,
  );
  return { bundlePath, modulePaths };
};

/** Resolves to the size of the bytecode in bytes. */
const compileBundle = async bundlePath => {
  const compilerDirectory = path.dirname(
    createRequire(CLI_PATH).resolve('hermes-compiler/package.json'),
  );
  const bytecodePath = `${bundlePath}.hbc`;
  await runFile(
    path.join(compilerDirectory, 'hermesc', HERMES_BINARIES[process.platform]),
    ['-emit-binary', '-O', '-w', '-out', bytecodePath, bundlePath],
  );
  return fs.statSync(bytecodePath).size;
};

const checkReleaseBundle = async platform => {
  const { bundlePath, modulePaths } = await buildBundle({
    platform,
    entryFile: 'index.js',
    isDebug: false,
  });
  const forbiddenPaths = modulePaths.filter(modulePath =>
    NON_RELEASE_DIRECTORIES.includes(modulePath.split(path.sep)[0]),
  );
  assert(
    forbiddenPaths.length === 0,
    `The ${platform} release bundle contains ${forbiddenPaths.join(', ')}`,
  );
  assert(
    fs.readFileSync(bundlePath, 'utf8').includes(`"${API_URL}"`),
    `The ${platform} release bundle does not contain WRENWAY_API_URL`,
  );
  console.log(
    `${platform} release: ${modulePaths.length} modules, none from ${NON_RELEASE_DIRECTORIES.join(', ')}`,
  );

  if (process.platform === 'linux' && process.arch !== 'x64') {
    console.warn(
      `${platform} bytecode: SKIPPED, hermes-compiler has no binary for Linux on ${process.arch}`,
    );
    return;
  }
  const byteCount = await compileBundle(bundlePath);
  console.log(`${platform} bytecode: ${(byteCount / 2 ** 20).toFixed(1)} MiB`);
};

const checkDebugBundle = async platform => {
  const { modulePaths } = await buildBundle({
    platform,
    entryFile: 'dev/phone/index.js',
    isDebug: true,
  });
  console.log(`${platform} debug: ${modulePaths.length} modules`);
};

const isNativeLibrary = name =>
  name !== 'react-native' &&
  fs
    .readdirSync(getPackageDirectory(name))
    .some(fileName => fileName === 'android' || fileName.endsWith('.podspec'));

const checkAutolinking = async () => {
  const { dependencies } = readJson(path.join(ROOT_DIRECTORY, 'package.json'));
  const libraryNames = Object.keys(dependencies).filter(isNativeLibrary);
  const config = JSON.parse((await runReactNative(['config'])).stdout);
  for (const platform of PLATFORMS) {
    assert(config.project[platform], `No ${platform} host project was found`);
    const unlinkedNames = libraryNames.filter(
      name => !config.dependencies[name]?.platforms[platform],
    );
    assert(
      unlinkedNames.length === 0,
      `Autolinking for ${platform} misses ${unlinkedNames.join(', ')}`,
    );
    console.log(`${platform} autolinking: ${libraryNames.length} libraries`);
  }
};

fs.rmSync(OUTPUT_DIRECTORY, { recursive: true, force: true });
fs.mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
try {
  await checkAutolinking();
  for (const platform of PLATFORMS) {
    await checkReleaseBundle(platform);
    await checkDebugBundle(platform);
  }
} catch (error) {
  console.error(error.message);
  process.exitCode = 1;
}
