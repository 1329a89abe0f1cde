/** Builds both release bundles, and fails if either contains development or test code. */
import {execFileSync} from 'node:child_process';
import {mkdirSync, readFileSync} from 'node:fs';
import path from 'node:path';

const OUTPUT_DIRECTORY = '.cache/bundles';
const FORBIDDEN_DIRECTORIES = ['dev', 'test', 'e2e', 'server/dev', 'server/tests'];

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
  console.log(`${platform}: ${modulePaths.length} modules, none for development or tests`);
}
