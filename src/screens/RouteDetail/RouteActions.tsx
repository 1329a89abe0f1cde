import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {ActionMenu} from '../../components/ActionMenu';
import {IconButton} from '../../components/Button';
import type {Route} from '../../domain/routes/route';
import {useConfirmation} from '../../hooks/useConfirmation';
import {useRouteGpxExportAction} from '../../hooks/useGpxExportAction';
import {useModerationActions, useProfileAction} from '../../hooks/useModerationActions';
import {useDeleteRouteMutation, useSavedRoute} from '../../queries/routes';
import type {RouteReference} from '../../services/api/routes.api';
import {ShareRouteSheet} from './ShareRouteSheet';

function useDeleteRoute({id, name}: Route): () => Promise<void> {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const requestConfirmation = useConfirmation();
  const mutation = useDeleteRouteMutation(id);
  return async () => {
    const isConfirmed = await requestConfirmation({
      title: t('routeDetail.deleteTitle', {name}),
      message: t('routeDetail.deleteMessage'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed) {
      mutation.mutate();
      navigation.goBack();
    }
  };
}

export function RouteActions({route, reference}: {route: Route; reference: RouteReference}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const confirmDeletion = useDeleteRoute(route);
  const [isShareSheetOpen, setIsShareSheetOpen] = useState(false);
  const exportAction = useRouteGpxExportAction(route);
  const {isSaved} = useSavedRoute(route);
  const isOwner = route.ownerDetails !== null;
  // The export is requested by id, which a link alone gives no access to.
  const canExport = 'routeId' in reference || route.privacy === 'public' || isOwner || isSaved;
  const owner = {id: route.ownerId, displayName: route.ownerName ?? ''};
  const shareToken = 'shareToken' in reference ? reference.shareToken : undefined;
  const viewerActions = [
    useProfileAction(owner.id),
    ...useModerationActions(owner, {contentKind: 'route', contentId: route.id, shareToken}),
  ];
  return (
    <>
      {isOwner && (
        <IconButton
          icon="share-variant-outline"
          label={t('common.share')}
          variant="onDark"
          onPress={() => setIsShareSheetOpen(true)}
        />
      )}
      <ActionMenu
        title={route.name}
        variant="onDark"
        actions={[
          isOwner && {
            title: t('routeForm.editRoute'),
            subtitle: t('routeDetail.editHint'),
            icon: 'pencil-outline',
            onPress: () => navigation.navigate('EditRoute', {route}),
          },
          canExport && exportAction,
          isOwner && {
            title: t('routeDetail.delete'),
            icon: 'trash-can-outline',
            isDestructive: true,
            onPress: confirmDeletion,
          },
          ...(isOwner ? [] : viewerActions),
        ]}
      />
      <ShareRouteSheet
        route={route}
        isVisible={isShareSheetOpen}
        onClose={() => setIsShareSheetOpen(false)}
      />
    </>
  );
}
