import {ScrollView, StyleSheet} from 'react-native';

import {ACTIVITY_CATEGORIES} from '../../domain/activityCatalog';
import {SIZES} from '../../theme/sizes';
import {Chip} from '../Chip';
import type {IconName} from '../Icon';

interface CategoryChipsProps {
  value: string | null;
  onChange(categoryId: string | null): void;
}

/** Pressing the selected category clears it. */
export function CategoryChips({value, onChange}: CategoryChipsProps) {
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.row}
      contentContainerStyle={styles.content}>
      {ACTIVITY_CATEGORIES.map(({id, name, icon}) => (
        <Chip
          key={id}
          label={name}
          icon={icon as IconName}
          isSelected={id === value}
          onPress={() => onChange(id === value ? null : id)}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  row: {flexGrow: 0, flexShrink: 0, marginHorizontal: -SIZES.cardPadding, marginVertical: -4},
  content: {gap: 8, paddingHorizontal: SIZES.cardPadding},
});
