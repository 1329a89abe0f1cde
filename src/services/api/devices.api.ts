import {type ApiRequest, buildRequest} from './requests';
import type {Schemas} from './schemas';

export function buildDeviceRequest(deviceId: string, data: Schemas['DeviceFields']): ApiRequest {
  return buildRequest('PUT /devices/{device_id}', {path: {device_id: deviceId}, body: data});
}
