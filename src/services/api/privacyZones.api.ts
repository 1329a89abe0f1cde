import type {Coordinate} from '../../domain/geo';
import type {PrivacyZone} from '../../domain/privacyZones';
import type {ApiClient} from './apiClient';

export async function fetchPrivacyZones(api: ApiClient): Promise<PrivacyZone[]> {
  return (await api.get<PrivacyZone[]>('/privacy-zones')).data;
}

/** Returns all zones. A position that is already protected adds none. */
export async function addPrivacyZone(api: ApiClient, position: Coordinate): Promise<PrivacyZone[]> {
  return (await api.post<PrivacyZone[]>('/privacy-zones', position)).data;
}
