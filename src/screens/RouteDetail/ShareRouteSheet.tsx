import {useTranslation} from 'react-i18next';

import {AppText} from '../../components/AppText';
import {BottomSheet, type SheetProps} from '../../components/BottomSheet';
import {Button, type ButtonProps} from '../../components/Button';
import {RequestError} from '../../components/form/FormError';
import {RouteSharing} from '../../components/routes/RouteSharing';
import {useAdapters} from '../../core/contexts';
import {showSuccessMessage} from '../../core/toast';
import type {Route} from '../../domain/routes/route';
import {useAsyncAction} from '../../queries/asyncAction';
import {useRouteLink, useUpdateRouteMutation} from '../../queries/routes';

type ShareRouteProps = SheetProps & {route: Route};

function ShareControls({route, onClose}: ShareRouteProps) {
  const {t} = useTranslation();
  const {sharing} = useAdapters();
  const {requestShareUrl, revokeLink} = useRouteLink(route.id);
  const updateMutation = useUpdateRouteMutation(route.id);

  const operations = {
    sendLink: async () => {
      const url = await requestShareUrl();
      await sharing.shareText(t('shareRoute.text', {name: route.name, url}));
    },
    copyLink: async () => {
      sharing.copyText(await requestShareUrl());
      showSuccessMessage(t('shareRoute.copied'));
    },
    revokeLink: async () => {
      await revokeLink();
      showSuccessMessage(t('shareRoute.revoked'));
    },
  };
  const mutation = useAsyncAction((name: keyof typeof operations) => operations[name](), {
    onSuccess: onClose,
  });

  function bindButton(name: keyof typeof operations): ButtonProps {
    return {
      label: t(`shareRoute.${name}`),
      isDisabled: mutation.isPending || updateMutation.isPending,
      isLoading: mutation.isPending && mutation.variables === name,
      onPress: () => mutation.mutate(name),
    };
  }

  return (
    <>
      <AppText color="textMuted">{t('shareRoute.message')}</AppText>
      <RouteSharing
        {...route.ownerDetails}
        polyline={route.polyline}
        onSharedWholeChange={isSharedWhole => updateMutation.mutate({isSharedWhole})}
      />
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
