import type {Page} from '@playwright/test';

import {pressButton} from './phone';

/** A PNG with a gradient, drawn by the page. */
export async function drawPicture(page: Page) {
  const dataUrl = await page.evaluate(() => {
    const canvas = Object.assign(document.createElement('canvas'), {width: 900, height: 600});
    const context = canvas.getContext('2d');
    const gradient = context.createLinearGradient(0, 0, 300, 600);
    gradient.addColorStop(0, '#5B2A86');
    gradient.addColorStop(1, '#FF9E80');
    context.fillStyle = gradient;
    context.fillRect(0, 0, 900, 600);
    return canvas.toDataURL();
  });
  return Buffer.from(dataUrl.split(',')[1], 'base64');
}

export async function pickPhoto(page: Page, buttonName: string, content?: Buffer) {
  const buffer = content ?? (await drawPicture(page));
  const chooser = page.waitForEvent('filechooser');
  await pressButton(page, buttonName);
  await (await chooser).setFiles({name: 'photo.png', mimeType: 'image/png', buffer});
}
