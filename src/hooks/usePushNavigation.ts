import {useEffect, useEffectEvent} from 'react';

import {useAdapters, useServices} from '../core/contexts';
import {showSuccessMessage} from '../core/toast';
import type {PushMessage} from '../platform/push';
import {invalidateServerQueries} from '../queries/queryClient';
import {useOpenNotification} from './useOpenNotification';

/** A tapped push message opens its screen. One that arrives in the open app shows as a toast. */
export function usePushNavigation(): void {
  const {push} = useAdapters();
  const {queryClient} = useServices();
  const openNotification = useOpenNotification();

  const handleMessage = useEffectEvent((message: PushMessage) => {
    invalidateServerQueries(queryClient);
    if (message.isOpened) {
      openNotification(message);
    } else {
      showSuccessMessage(message.text);
    }
  });

  useEffect(() => push?.onMessage(message => handleMessage(message)), [push]);
}
