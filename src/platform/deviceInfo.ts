export interface DeviceInfo {
  appVersion: string;
  /** For example "iPhone 15". */
  modelName: string;
  /** For example "iOS 18.2". */
  operatingSystem: string;
}
