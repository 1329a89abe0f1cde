export interface Sharing {
  /** Opens the system share sheet. It also resolves when the user dismisses the sheet. */
  shareText(text: string): Promise<void>;
  copyText(text: string): void;
}
