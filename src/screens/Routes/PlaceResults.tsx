import {useTranslation} from 'react-i18next';
import {ScrollView, useWindowDimensions, View} from 'react-native';

import {List, ListRow} from '../../components/ListRow';
import type {Coordinate} from '../../domain/geo';
import {FLOATING_SHADOW, SIZES} from '../../theme/sizes';
import {createThemedStyles} from '../../theme/useTheme';
import type {PlaceSuggestions} from './usePlaceSuggestions';

/** The list must end above the keyboard. */
const MAX_HEIGHT_FRACTION = 0.34;
const PLACE_ICONS = {
  town: 'city-variant-outline',
  district: 'home-city-outline',
  park: 'tree-outline',
  street: 'road-variant',
} as const;

interface PlaceResultsProps extends PlaceSuggestions {
  hasMatchingRoutes: boolean;
  onSelect(place: Coordinate): void;
}

export function PlaceResults({
  text,
  places,
  dismissPlaces,
  hasMatchingRoutes,
  onSelect,
}: PlaceResultsProps) {
  const {t} = useTranslation();
  const styles = useStyles();
  const maxHeight = useWindowDimensions().height * MAX_HEIGHT_FRACTION;
  return (
    <View aria-label={t('places.title')} style={styles.panel}>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        style={{maxHeight}}
        contentContainerStyle={styles.content}>
        <List>
          {places.map(({name, kind, areaName, ...coordinate}) => (
            <ListRow
              key={`${name}-${kind}-${areaName}`}
              icon={PLACE_ICONS[kind]}
              title={name}
              subtitle={[t(`places.kind.${kind}`), areaName]
                .filter(part => part !== name)
                .join(' · ')}
              onPress={() => onSelect(coordinate)}
            />
          ))}
          {hasMatchingRoutes && (
            <ListRow
              icon="map-marker-path"
              title={t('places.showRoutes', {text})}
              onPress={dismissPlaces}
            />
          )}
        </List>
      </ScrollView>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  panel: {
    ...FLOATING_SHADOW,
    marginTop: 6,
    marginHorizontal: SIZES.cardMargin,
    borderRadius: SIZES.insetRadius,
    backgroundColor: colors.surface,
  },
  content: {paddingHorizontal: 16, paddingVertical: 6},
}));
