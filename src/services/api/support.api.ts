import type {ApiClient} from './apiClient';
import type {Schemas} from './schemas';

export type SupportMessage = Schemas['SupportMessageRequest'];

export async function sendSupportMessage(api: ApiClient, body: SupportMessage): Promise<void> {
  await api.post('/support/messages', body);
}
