import {useTranslation} from 'react-i18next';

import {showErrorMessage} from '../../core/toast';
import type {Route} from '../../domain/routes/route';
import {useFollowRoute} from '../../hooks/useFollowRoute';
import {useLatestRoute, useSavedRoute} from '../../queries/routes';
import {useRouteTurnsQuery} from '../../queries/routing';
import type {RouteReference} from '../../services/api/routes.api';
import {Button} from '../Button';
import {Column, Row} from '../Layout';

interface SaveAndUseButtonsProps {
  name: string;
  isSaved: boolean;
  isCompact?: boolean;
  isSaveHidden?: boolean;
  onSave(): void;
  onUse(): void;
}

export function SaveAndUseButtons({
  name,
  isSaved,
  isCompact,
  isSaveHidden,
  onSave,
  onUse,
}: SaveAndUseButtonsProps) {
  const {t} = useTranslation();
  const saveLabel = t(isSaved ? 'routes.saved' : 'common.save');
  const followButton = (
    <Button
      label={t('routes.use')}
      accessibilityLabel={`${t('routes.use')}: ${name}`}
      isCompact={isCompact}
      onPress={onUse}
    />
  );
  return isSaveHidden ? (
    followButton
  ) : (
    <Row gap={12}>
      <Column flex={1}>
        <Button
          label={saveLabel}
          accessibilityLabel={`${saveLabel}: ${name}`}
          icon={isSaved ? 'bookmark' : 'bookmark-outline'}
          variant="secondary"
          isCompact={isCompact}
          onPress={onSave}
        />
      </Column>
      <Column flex={1}>{followButton}</Column>
    </Row>
  );
}

interface RouteButtonsProps extends Pick<SaveAndUseButtonsProps, 'isCompact' | 'isSaveHidden'> {
  route: Route;
  /** How the user reached the route, if that was through a link. */
  reference?: RouteReference;
}

export function RouteButtons({route, reference, ...layoutProps}: RouteButtonsProps) {
  const {isSaved, toggleSaved} = useSavedRoute(route, reference);
  const {t} = useTranslation();
  const followRoute = useFollowRoute();
  // Saved and own routes are promised to work offline, so their turns load before they are used.
  useRouteTurnsQuery(isSaved || route.ownerDetails ? route.polyline : null);
  const getLatestRoute = useLatestRoute();

  async function followLatestRoute(): Promise<void> {
    const latestRoute = await getLatestRoute(route, reference);
    if (latestRoute) {
      followRoute(latestRoute);
    } else {
      showErrorMessage(t('routeDetail.missing.title'));
    }
  }

  return (
    <SaveAndUseButtons
      name={route.name}
      isSaved={isSaved}
      {...layoutProps}
      onSave={toggleSaved}
      onUse={followLatestRoute}
    />
  );
}
