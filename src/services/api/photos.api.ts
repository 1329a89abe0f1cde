import {fromByteArray} from 'base64-js';

import type {PhotoSize} from '../../domain/photos';
import type {ApiClient} from './apiClient';
import {type ApiRequest, buildRequest, sendRequest} from './requests';
import type {Schemas} from './schemas';

const UPLOAD_TIMEOUT_MS = 120_000;

export function uploadPhoto(api: ApiClient, body: Schemas['PhotoUpload']): Promise<void> {
  return sendRequest(api, 'POST /photos', {body}, {timeout: UPLOAD_TIMEOUT_MS});
}

/** Returns the JPEG in base64. An image view could not refresh the access token that it needs. */
export async function fetchPhoto(
  api: ApiClient,
  photoId: string,
  size: PhotoSize,
): Promise<string> {
  const request = buildRequest('GET /photos/{photo_id}/{size}', {path: {photo_id: photoId, size}});
  const response = await api.request<ArrayBuffer>({...request, responseType: 'arraybuffer'});
  return fromByteArray(new Uint8Array(response.data));
}

export function buildPhotoDeletionRequest(photoId: string): ApiRequest {
  return buildRequest('DELETE /photos/{photo_id}', {path: {photo_id: photoId}});
}
