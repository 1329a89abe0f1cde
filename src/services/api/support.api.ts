import type {ApiClient} from './apiClient';
import {sendRequest} from './requests';
import type {Schemas} from './schemas';

export type SupportMessage = Schemas['SupportMessageRequest'];

export async function sendSupportMessage(api: ApiClient, body: SupportMessage): Promise<void> {
  await sendRequest(api, 'POST /support/messages', {body});
}
