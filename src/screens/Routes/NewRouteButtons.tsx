import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';

import {Button} from '../../components/Button';
import {Row} from '../../components/Layout';
import type {Coordinate} from '../../domain/geo';

/** `center` is the place that the user is looking at, where both screens open their map. */
export function NewRouteButtons({center}: {center: Coordinate | null}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return (
    <Row gap={8}>
      <Button
        label={t('makeLoop.title')}
        icon="auto-fix"
        variant="floating"
        isCompact
        onPress={() => navigation.navigate('MakeLoop', {center})}
      />
      <Button
        label={t('routes.draw')}
        icon="plus"
        variant="inverse"
        isCompact
        onPress={() => navigation.navigate('RouteBuilder', {center})}
      />
    </Row>
  );
}
