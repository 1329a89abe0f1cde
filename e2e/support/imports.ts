import {type Page, test} from '@playwright/test';

import {pressButton} from './phone';
import {runServerCommand} from './server';

/** Three runs from 2 June 2025, a route and a broken file. Returns the archive's path. */
export async function writeSampleArchive() {
  const archivePath = test.info().outputPath('history.zip');
  await runServerCommand('python', '-m', 'dev.write_sample_archive', archivePath);
  return archivePath;
}

export async function openImportScreen(page: Page) {
  await pressButton(page, 'Account');
  await pressButton(page, /^Import workouts/);
}

export async function openExportScreen(page: Page) {
  await pressButton(page, 'Account');
  await pressButton(page, /^Export your data/);
}

export async function chooseFile(page: Page, filePath: string) {
  const fileChooser = page.waitForEvent('filechooser');
  await pressButton(page, 'Choose files');
  await (await fileChooser).setFiles(filePath);
}
