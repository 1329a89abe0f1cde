import {useNavigation} from '@react-navigation/native';
import {useMutation} from '@tanstack/react-query';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {ActionMenu} from '../../components/ActionMenu';
import {IconButton} from '../../components/Button';
import {useConfirmation} from '../../components/ConfirmDialog';
import {useServices} from '../../core/contexts';
import {showErrorToast} from '../../core/toast';
import type {Route} from '../../domain/routes/route';
import {useRouteGpxExportAction} from '../../hooks/useGpxExportAction';
import {useModerationActions, useProfileAction} from '../../hooks/useModerationActions';
import {updateCachedRoute, useSavedRoute} from '../../hooks/useRouteMutations';
import {deleteRoute, type RouteReference} from '../../services/api/routes.api';
import {ShareRouteSheet} from './ShareRouteSheet';

function useDeleteRoute({id, name}: Route): () => Promise<void> {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {api, queryClient} = useServices();
  const requestConfirmation = useConfirmation();
  const mutation = useMutation({
    mutationFn: () => deleteRoute(api, id),
    onSuccess: () => updateCachedRoute(queryClient, id, null),
    onError: showErrorToast,
  });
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
  const viewerActions = [
    useProfileAction(owner.id),
    ...useModerationActions(owner, {contentKind: 'route', contentId: route.id}),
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
