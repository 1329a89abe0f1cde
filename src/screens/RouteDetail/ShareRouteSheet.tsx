import {useMutation} from '@tanstack/react-query';
import {useTranslation} from 'react-i18next';

import {AppText} from '../../components/AppText';
import {BottomSheet, type SheetProps} from '../../components/BottomSheet';
import {Button, type ButtonProps} from '../../components/Button';
import {RequestError} from '../../components/form/FormError';
import {SharingNotice} from '../../components/routes/RouteForm';
import {useServices} from '../../core/contexts';
import {showSuccessMessage} from '../../core/toast';
import type {Route} from '../../domain/routes/route';
import {updateCachedRoute} from '../../hooks/useRouteMutations';
import {createRouteLink, revokeRouteLink} from '../../services/api/routes.api';

type ShareRouteProps = SheetProps & {route: Route};

function ShareControls({route, onClose}: ShareRouteProps) {
  const {t} = useTranslation();
  const {api, adapters, queryClient} = useServices();

  /** Asks the server each time, since another phone may have revoked the cached link. */
  async function requestShareUrl(): Promise<string> {
    const linkedRoute = await createRouteLink(api, route.id);
    updateCachedRoute(queryClient, route.id, linkedRoute);
    return linkedRoute.ownerDetails!.shareUrl!;
  }

  const operations = {
    sendLink: async () => {
      const url = await requestShareUrl();
      await adapters.sharing.shareText(t('shareRoute.text', {name: route.name, url}));
    },
    copyLink: async () => {
      adapters.sharing.copyText(await requestShareUrl());
      showSuccessMessage(t('shareRoute.copied'));
    },
    revokeLink: async () => {
      updateCachedRoute(queryClient, route.id, await revokeRouteLink(api, route.id));
      showSuccessMessage(t('shareRoute.revoked'));
    },
  };
  const mutation = useMutation({
    mutationFn: (name: keyof typeof operations) => operations[name](),
    onSuccess: onClose,
  });

  function bindButton(name: keyof typeof operations): ButtonProps {
    return {
      label: t(`shareRoute.${name}`),
      isDisabled: mutation.isPending,
      isLoading: mutation.isPending && mutation.variables === name,
      onPress: () => mutation.mutate(name),
    };
  }

  return (
    <>
      <AppText color="textMuted">{t('shareRoute.message')}</AppText>
      <SharingNotice isFromWorkout={route.ownerDetails?.isFromWorkout} />
      <RequestError error={mutation.error} />
      <Button {...bindButton('sendLink')} icon="share-variant-outline" />
      <Button {...bindButton('copyLink')} icon="content-copy" variant="secondary" />
      {route.ownerDetails?.shareUrl ? (
        <Button {...bindButton('revokeLink')} variant="dangerText" />
      ) : null}
    </>
  );
}

export function ShareRouteSheet(props: ShareRouteProps) {
  const {t} = useTranslation();
  return (
    <BottomSheet title={t('shareRoute.title')} isVisible={props.isVisible} onClose={props.onClose}>
      <ShareControls {...props} />
    </BottomSheet>
  );
}
