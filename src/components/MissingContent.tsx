import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';

import {Button} from './Button';
import {EmptyState} from './EmptyState';
import type {IllustratedHeadingProps} from './IllustratedHeading';

/** For something that was deleted, or that the user may no longer see. */
export function MissingContent(props: IllustratedHeadingProps) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return (
    <EmptyState {...props}>
      <Button label={t('common.goBack')} variant="secondary" onPress={navigation.goBack} />
    </EmptyState>
  );
}
