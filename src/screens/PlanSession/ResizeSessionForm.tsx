import {clamp} from 'lodash';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {AppText} from '../../components/AppText';
import {IconButton} from '../../components/Button';
import {Row} from '../../components/Layout';
import {Notice} from '../../components/Notice';
import {METERS_PER_DISTANCE_UNIT} from '../../domain/units';
import {useAthlete} from '../../hooks/useAthlete';
import {SIZES} from '../../theme/sizes';
import {formatSessionSize} from '../../utils/sessionText';
import {SaveSessionButton, type SessionFormProps} from './SaveSessionButton';

const DURATION_INCREMENT_S = 5 * 60;

/** In kilometres or miles. */
const DISTANCE_INCREMENT = 0.5;

const LARGE_INCREASE_FACTOR = 1.2;

export function ResizeSessionForm(props: SessionFormProps) {
  const {t} = useTranslation();
  const {units} = useAthlete();
  const {targetDistanceM, targetDurationS, sizeRange} = props.session;
  const {minimum, maximum} = sizeRange!;
  const initialSize = targetDurationS ?? targetDistanceM ?? minimum;
  const increment = targetDurationS
    ? DURATION_INCREMENT_S
    : DISTANCE_INCREMENT * METERS_PER_DISTANCE_UNIT[units];
  const [size, setSize] = useState(initialSize);
  const resized = {targetDistanceM: size, targetDurationS: targetDurationS && size};
  const buttonProps = {variant: 'secondary', size: SIZES.controlHeight} as const;

  function changeSize(direction: -1 | 1): void {
    const incrementCount = Math.round(size / increment) + direction;
    setSize(clamp(Math.round(incrementCount * increment), minimum, maximum));
  }

  return (
    <>
      <Row justify="space-between">
        <IconButton
          {...buttonProps}
          icon="minus"
          label={t('planSession.shorter')}
          isDisabled={size <= minimum}
          onPress={() => changeSize(-1)}
        />
        <AppText variant="headline" aria-live="polite">
          {formatSessionSize(resized, units).text}
        </AppText>
        <IconButton
          {...buttonProps}
          icon="plus"
          label={t('planSession.longer')}
          isDisabled={size >= maximum}
          onPress={() => changeSize(1)}
        />
      </Row>
      {size > initialSize * LARGE_INCREASE_FACTOR ? (
        <Notice icon="alert-outline" tone="warning" message={t('planSession.largeIncrease')} />
      ) : (
        <Notice icon="information-outline" message={t('planSession.resizeHint')} />
      )}
      <SaveSessionButton {...props} update={size === initialSize ? null : {size}} />
    </>
  );
}
