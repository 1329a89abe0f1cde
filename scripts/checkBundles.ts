/** Builds and compiles both release bundles. Neither may contain development or test code. */
import {execFileSync} from 'node:child_process';
import {mkdirSync, readFileSync} from 'node:fs';
import path from 'node:path';

const OUTPUT_DIRECTORY = '.cache/bundles';
const FORBIDDEN_DIRECTORIES = ['dev', 'test', 'e2e', 'server/dev', 'server/tests'];

const HERMESC_PATH = path.join(
  'node_modules/hermes-compiler/hermesc',
  process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin',
  'hermesc',
);

/** Returns the absolute path of each module in the bundle. */
function buildReleaseBundle(platform: string): string[] {
  const bundlePath = path.join(OUTPUT_DIRECTORY, `${platform}.bundle`);
  const sourceMapPath = `${bundlePath}.map`;
  execFileSync('npx', [
    'react-native',
    'bundle',
    '--entry-file=index.js',
    `--platform=${platform}`,
    '--dev=false',
    '--minify=false',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${sourceMapPath}`,
  ]);
  // Fails for syntax that Hermes lacks. `-w` omits the warnings about React Native's globals.
  execFileSync(HERMESC_PATH, ['-emit-binary', '-O', '-w', '-out', `${bundlePath}.hbc`, bundlePath]);
  return JSON.parse(readFileSync(sourceMapPath, 'utf8')).sources;
}

function isForbiddenModule(modulePath: string): boolean {
  return FORBIDDEN_DIRECTORIES.some(directory =>
    modulePath.startsWith(path.resolve(directory) + path.sep),
  );
}

mkdirSync(OUTPUT_DIRECTORY, {recursive: true});
for (const platform of ['ios', 'android']) {
  const modulePaths = buildReleaseBundle(platform);
  if (!modulePaths.includes(path.resolve('index.js'))) {
    throw new Error(`the ${platform} source map must list index.js by its absolute path`);
  }
  const forbiddenPaths = modulePaths.filter(isForbiddenModule);
  if (forbiddenPaths.length > 0) {
    throw new Error(`the ${platform} release bundle contains ${forbiddenPaths.join(', ')}`);
  }
  console.log(
    `${platform}: ${modulePaths.length} modules compiled by hermesc, none for development or tests`,
  );
}
