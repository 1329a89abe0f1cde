import {type ReactNode, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import {Button, IconButton} from '../../components/Button';
import {useServices} from '../../core/contexts';
import {showErrorToast} from '../../core/toast';
import {calculateHaversineM} from '../../domain/geo';
import {isActiveStatus, type RecordingSnapshot} from '../../domain/recording/recording';
import {useIsShortWindow} from '../../hooks/useIsShortWindow';
import {useRecording} from '../../hooks/useRecording';

const MIN_START_DISTANCE_M = 150;

function isAwayFromStart({status, position, polylines}: RecordingSnapshot): boolean {
  const start = polylines[0]?.[0];
  return Boolean(
    isActiveStatus(status) &&
    start &&
    position &&
    calculateHaversineM(start, position) >= MIN_START_DISTANCE_M,
  );
}

export function WayBackButton(): ReactNode {
  const {t} = useTranslation();
  const {routeGuide} = useServices();
  const hasWayBack = useRecording(snapshot => Boolean(snapshot.options.wayBack));
  const isOffered = useRecording(isAwayFromStart);
  const isShortWindow = useIsShortWindow();
  const [isLoading, setIsLoading] = useState(false);

  function toggleWayBack(): void {
    setIsLoading(true);
    (hasWayBack ? routeGuide.cancelWayBack() : routeGuide.startWayBack())
      .catch(showErrorToast)
      .finally(() => setIsLoading(false));
  }

  if (!hasWayBack && !isOffered) {
    return null;
  }
  const buttonProps = {
    label: t(hasWayBack ? 'routeGuide.cancelWayBack' : 'routeGuide.takeMeBack'),
    icon: hasWayBack ? 'close' : 'home-import-outline',
    variant: 'floating',
    onPress: toggleWayBack,
  } as const;
  // The label would cover much of a small phone's map.
  return isShortWindow && !isLoading ? (
    <IconButton {...buttonProps} style={styles.button} />
  ) : (
    <Button {...buttonProps} isCompact isLoading={isLoading} style={[styles.button, styles.pill]} />
  );
}

const styles = StyleSheet.create({
  button: {position: 'absolute', top: 8, right: 8},
  pill: {paddingHorizontal: 14},
});
