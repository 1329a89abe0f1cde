import {useNavigation} from '@react-navigation/native';
import {type ReactNode, useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, useWindowDimensions, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {AppText} from '../../components/AppText';
import {IconButton} from '../../components/Button';
import {Chip} from '../../components/Chip';
import {FocusedStatusBar} from '../../components/FocusedStatusBar';
import {Row} from '../../components/Layout';
import {CORNER_OVERLAP} from '../../components/Screen';
import {StatusBars} from '../../components/StatusBars';
import {Touchable} from '../../components/Touchable';
import {useAthlete} from '../../hooks/useAthlete';
import {FLOATING_SHADOW, SIZES} from '../../theme/sizes';
import {createThemedStyles, useTheme} from '../../theme/useTheme';
import {formatDistance} from '../../utils/format';
import {WorkoutActions} from './WorkoutActions';
import {WorkoutMap, type WorkoutMapProps} from './WorkoutMap';

const MAP_HEIGHT_FRACTION = 0.42;
const TOOLBAR_HEIGHT = 60;

interface MapLayoutProps extends Pick<WorkoutMapProps, 'workout' | 'analysis' | 'cursor'> {
  children: ReactNode;
  onClearCursor(): void;
}

/** The cards scroll over the map. While a chart has a cursor, the map stays in front of them. */
export function MapLayout({children, onClearCursor, ...mapProps}: MapLayoutProps) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {units} = useAthlete();
  const {isDark} = useTheme();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const {workout, cursor} = mapProps;
  const mapHeight = Math.round(useWindowDimensions().height * MAP_HEIGHT_FRACTION);
  const toolbarBottom = insets.top + TOOLBAR_HEIGHT;
  const spacerHeight = mapHeight - toolbarBottom;
  const [isScrolledPastMap, setIsScrolledPastMap] = useState(false);
  const hasTitleBar = isScrolledPastMap && !cursor;
  const padding = useMemo(
    () => ({top: toolbarBottom, right: 32, bottom: CORNER_OVERLAP + 16, left: 32}),
    [toolbarBottom],
  );
  return (
    <View style={styles.screen}>
      <FocusedStatusBar isOnDark={isDark} />
      <Row
        gap={8}
        justify="space-between"
        style={[
          styles.toolbar,
          hasTitleBar && styles.titleBar,
          {height: toolbarBottom, paddingTop: insets.top},
        ]}>
        <IconButton
          icon="chevron-left"
          label={t('common.back')}
          variant="floating"
          onPress={navigation.goBack}
        />
        {hasTitleBar && (
          <AppText variant="title" numberOfLines={1} style={styles.title}>
            {workout.title}
          </AppText>
        )}
        {cursor && (
          <Chip
            label={formatDistance(cursor.distanceM, units).text}
            actionIcon="close"
            isSelected
            onPress={onClearCursor}
          />
        )}
        <Row gap={8}>
          <WorkoutActions workout={workout} variant="floating" />
        </Row>
      </Row>
      <View style={[styles.map, {height: mapHeight}, cursor && styles.frontMap]}>
        <WorkoutMap {...mapProps} padding={padding} isInteractive={false} />
      </View>
      <ScrollView
        showsVerticalScrollIndicator={false}
        scrollEventThrottle={32}
        onScroll={({nativeEvent}) =>
          setIsScrolledPastMap(nativeEvent.contentOffset.y > spacerHeight - CORNER_OVERLAP)
        }>
        <Touchable
          aria-label={t('workoutDetail.openMap')}
          onPress={() => navigation.navigate('WorkoutMap', {workoutId: workout.id})}
          style={{height: spacerHeight}}
        />
        <View style={[styles.page, {paddingBottom: insets.bottom + 32}]}>
          <View style={styles.cards}>{children}</View>
        </View>
      </ScrollView>
      <StatusBars bottomInset={insets.bottom} isOverlapping />
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  screen: {flex: 1, backgroundColor: colors.background},
  toolbar: {zIndex: 2, paddingHorizontal: 16},
  titleBar: {...FLOATING_SHADOW, backgroundColor: colors.background},
  title: {flex: 1, marginLeft: 4},
  map: {position: 'absolute', top: 0, left: 0, right: 0},
  frontMap: {...FLOATING_SHADOW, zIndex: 1},
  page: {paddingHorizontal: SIZES.cardMargin, backgroundColor: colors.background},
  cards: {gap: SIZES.cardMargin, marginTop: -CORNER_OVERLAP},
}));
