import type {Coordinate} from '../../domain/geo';
import type {PrivacyZone} from '../../domain/privacyZones';
import type {ApiClient} from './apiClient';
import {sendRequest} from './requests';

export function fetchPrivacyZones(api: ApiClient): Promise<PrivacyZone[]> {
  return sendRequest(api, 'GET /privacy-zones', {});
}

/** Returns all zones. A position that is already protected adds none. */
export function addPrivacyZone(api: ApiClient, position: Coordinate): Promise<PrivacyZone[]> {
  return sendRequest(api, 'POST /privacy-zones', {body: position});
}
