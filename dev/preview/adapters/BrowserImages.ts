import {fromByteArray} from 'base64-js';

import type {Drawing, Images} from '../../../src/platform/images';
import {openFileDialog} from './BrowserFiles';

/** Picks with the browser's file dialog, and saves a download in place of the share sheet. */
export class BrowserImages implements Images {
  async pickPhotos(maxCount: number): Promise<string[]> {
    const files = await openFileDialog({accept: 'image/*', multiple: maxCount > 1});
    return Promise.all(
      files
        .slice(0, maxCount)
        .map(async file => fromByteArray(new Uint8Array(await file.arrayBuffer()))),
    );
  }

  async shareDrawing(drawing: Drawing): Promise<void> {
    const base64 = await new Promise<string>(resolve => drawing.toDataURL(resolve));
    const link = {href: `data:image/png;base64,${base64}`, download: 'waypace-workout.png'};
    Object.assign(document.createElement('a'), link).click();
  }
}
