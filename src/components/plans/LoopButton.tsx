import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import type {Plan, PlanSession} from '../../domain/plans/plan';
import {useAthlete} from '../../hooks/useAthlete';
import {useSessionStart} from '../../hooks/useSessionStart';
import {formatShortDistance} from '../../utils/format';
import {Button} from '../Button';

/** Offers a loop as long as a training run. A race has its own course. */
export function LoopButton({plan, session}: {plan: Plan; session: PlanSession}) {
  const {t} = useTranslation();
  const distance = formatShortDistance(session.volumeM, useAthlete().units).text;
  const {makeLoop} = useSessionStart(plan, session);
  return session.volumeM === 0 ? null : (
    <Button
      label={t('planSession.makeLoop', {distance})}
      icon="map-marker-path"
      variant="text"
      isCompact
      onPress={makeLoop}
      style={styles.button}
    />
  );
}

const styles = StyleSheet.create({
  button: {marginTop: -6, marginBottom: -10},
});
