import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';

import {SIZES} from '../../theme/sizes';
import {Button, IconButton} from '../Button';
import {Column, Row} from '../Layout';

/** Start, with manual entry beside it. Without `onStart` it opens Pre-record with no options. */
export function StartButtons({onStart}: {onStart?(): void}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return (
    <Row gap={12}>
      <Column flex={1}>
        <Button
          label={t('common.start')}
          icon="play"
          onPress={onStart ?? (() => navigation.navigate('PreRecord'))}
        />
      </Column>
      <IconButton
        icon="plus"
        label={t('home.logWorkout')}
        variant="secondary"
        size={SIZES.controlHeight}
        onPress={() => navigation.navigate('ManualEntry')}
      />
    </Row>
  );
}
