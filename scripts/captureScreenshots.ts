/** Runs the scenes in e2e/screenshots. Arguments after the output directory go to Playwright. */
import {spawnSync} from 'node:child_process';
import path from 'node:path';

const [outputDirectory, ...playwrightArguments] = process.argv.slice(2);
if (!outputDirectory) {
  console.error('usage: npm run screenshots -- OUTPUT_DIRECTORY [FILE_FILTER]');
  process.exit(2);
}
const {status} = spawnSync(
  'npx',
  ['playwright', 'test', '--project=screenshots', ...playwrightArguments],
  {
    stdio: 'inherit',
    env: {...process.env, SCREENSHOT_DIRECTORY: path.resolve(outputDirectory)},
  },
);
process.exit(status ?? 1);
