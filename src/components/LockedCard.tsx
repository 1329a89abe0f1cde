import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {type PremiumFeature, usePremium} from '../hooks/usePremium';
import {AppText} from './AppText';
import {Button} from './Button';
import {Card} from './Card';

interface LockedCardProps {
  feature: PremiumFeature;
  title: string;
  message: string;
  /** A picture of the feature, shown faded. */
  children?: ReactNode;
}

export function LockedCard({feature, title, message, children}: LockedCardProps) {
  const {t} = useTranslation();
  const {requirePremium} = usePremium();
  return (
    <Card title={title}>
      {children ? (
        <View aria-hidden style={styles.preview}>
          {children}
        </View>
      ) : null}
      <AppText color="textMuted">{message}</AppText>
      <Button
        label={t('common.unlockWithPremium')}
        icon="crown"
        variant="secondary"
        isCompact
        onPress={() => requirePremium(feature)}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  preview: {opacity: 0.45, pointerEvents: 'none'},
});
