// SLOT: the feature owner replaces this file.

export class BrowserFiles {}
