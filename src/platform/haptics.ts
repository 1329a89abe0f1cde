export interface Haptics {
  triggerPulse(): void;
}
