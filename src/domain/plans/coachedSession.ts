// SLOT: the feature owner replaces this file.
export interface CoachedSession {
  id: string;
}
