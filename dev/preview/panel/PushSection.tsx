import {capitalize} from 'lodash';
import {useState} from 'react';
import {NIL as NIL_UUID} from 'uuid';

import type {NotificationTarget} from '../../../src/domain/community';
import {fetchNotifications} from '../../../src/services/api/notifications.api';
import {Checkbox, type PanelProps, PanelSection} from './controls';

const KINDS: NotificationTarget['kind'][] = ['like', 'comment', 'follow', 'plan'];

export function PushSection({phone: {adapters, runtime}}: PanelProps) {
  const [isOpened, setIsOpened] = useState(true);

  /** The message has the target of the account's latest notification of that kind. */
  async function emitTestMessage(kind: NotificationTarget['kind']): Promise<void> {
    const services = await runtime.loadServices();
    const page = services && (await fetchNotifications(services.api, null));
    const targetId = page?.items.find(item => item.kind === kind)?.targetId ?? NIL_UUID;
    await adapters.push.emitMessage({kind, targetId, isOpened, text: `Test message: ${kind}`});
  }

  return (
    <PanelSection title="Push messages">
      {KINDS.map(kind => (
        <button key={kind} onClick={() => emitTestMessage(kind)}>
          {capitalize(kind)}
        </button>
      ))}
      <Checkbox label="Tap the message" isChecked={isOpened} onChange={setIsOpened} />
    </PanelSection>
  );
}
