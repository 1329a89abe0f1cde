/** What react-native-svg's `Svg` offers for rendering itself to a PNG. */
export interface Drawing {
  toDataURL(onRendered: (base64: string) => void): void;
}

export interface Images {
  /** Base64 JPEGs from the photo library. Empty when the user cancels. */
  pickPhotos(maxCount: number): Promise<string[]>;
  /** Opens the system share sheet with `drawing` as a PNG. It also resolves when dismissed. */
  shareDrawing(drawing: Drawing): Promise<void>;
}
