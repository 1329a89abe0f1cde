export interface Display {
  hideLaunchScreen(): void;
  setKeepAwake(isEnabled: boolean): void;
}
