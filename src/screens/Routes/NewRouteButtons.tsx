import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';

import {Button, IconButton} from '../../components/Button';
import {Row} from '../../components/Layout';
import type {Coordinate} from '../../domain/geo';

interface NewRouteButtonsProps {
  /** The place that the user is looking at, where both screens open their map. */
  center: Coordinate | null;
  /** Icons cover less of a small map. The parent lays them out. */
  hasIconsOnly?: boolean;
}

export function NewRouteButtons({center, hasIconsOnly}: NewRouteButtonsProps) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const buttons = [
    {
      label: t('makeLoop.title'),
      icon: 'auto-fix',
      variant: 'floating',
      onPress: () => navigation.navigate('MakeLoop', {center}),
    },
    {
      label: t('routes.draw'),
      icon: 'plus',
      variant: 'inverse',
      onPress: () => navigation.navigate('RouteBuilder', {center}),
    },
  ] as const;
  return hasIconsOnly ? (
    buttons.map(button => <IconButton key={button.icon} {...button} />)
  ) : (
    <Row gap={8}>
      {buttons.map(button => (
        <Button key={button.icon} {...button} isCompact />
      ))}
    </Row>
  );
}
