import type {Drawing, Images} from '../../src/platform/images';

export class FakeImages implements Images {
  /** What the user chooses in the picker, in base64. */
  selection: string[] = [];
  readonly sharedDrawings: Drawing[] = [];

  async pickPhotos(maxCount: number): Promise<string[]> {
    return this.selection.slice(0, maxCount);
  }

  async shareDrawing(drawing: Drawing): Promise<void> {
    this.sharedDrawings.push(drawing);
  }
}
