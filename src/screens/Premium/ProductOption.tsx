import {useTranslation} from 'react-i18next';

import {AppText} from '../../components/AppText';
import {Icon} from '../../components/Icon';
import {Row} from '../../components/Layout';
import {Tag} from '../../components/Tag';
import {Touchable} from '../../components/Touchable';
import type {Product} from '../../platform/billing';
import {SIZES} from '../../theme/sizes';
import {createThemedStyles} from '../../theme/useTheme';

interface ProductOptionProps {
  product: Product;
  savingPercent: number;
  isSelected: boolean;
  onPress(): void;
}

export function ProductOption({product, savingPercent, isSelected, onPress}: ProductOptionProps) {
  const {t} = useTranslation();
  const styles = useStyles();
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.option, isSelected && styles.selected]}>
      <Icon
        name={isSelected ? 'check-circle' : 'circle-outline'}
        color={isSelected ? 'primary' : 'controlOff'}
      />
      <Row isWrapping flex={1} style={styles.name}>
        <AppText variant="button">{t(`premium.period.${product.period}`)}</AppText>
        {savingPercent > 0 && <Tag label={t('premium.saving', {savingPercent})} />}
      </Row>
      <AppText variant="button">{product.priceText}</AppText>
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors => ({
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    minHeight: 60,
    paddingHorizontal: 14,
    paddingVertical: 6,
    borderWidth: 2,
    borderRadius: SIZES.cardRadius,
    borderColor: colors.border,
  },
  selected: {borderColor: colors.primary},
  name: {columnGap: 10},
}));
