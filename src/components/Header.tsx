import {useNavigation} from '@react-navigation/native';
import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {useAthlete} from '../hooks/useAthlete';
import {useOwnPhotoId} from '../hooks/usePhotos';
import {SIZES} from '../theme/sizes';
import {createThemedStyles} from '../theme/useTheme';
import {AppText} from './AppText';
import {Avatar} from './Avatar';
import {IconButton} from './Button';
import {FocusedStatusBar} from './FocusedStatusBar';
import {Row} from './Layout';
import {Touchable} from './Touchable';

const MAX_LARGE_TITLE_FONT_SCALE = 1.1;

export interface HeaderProps {
  title: string | ReactElement;
  /** `stack` has a back button, `tab` has the avatar, and `plain` has neither. */
  kind?: 'stack' | 'tab' | 'plain';
  /** Icon buttons of the variant `onDark`. */
  actions?: ReactNode;
}

function AccountButton() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const styles = useStyles();
  return (
    <Touchable
      aria-label={t('common.account')}
      onPress={() => navigation.navigate('Account')}
      style={styles.account}>
      <Avatar displayName={useAthlete().displayName} photoId={useOwnPhotoId()} />
    </Touchable>
  );
}

export function Header({title, kind = 'stack', actions}: HeaderProps) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const styles = useStyles();
  return (
    <View style={styles.edge}>
      <FocusedStatusBar isOnDark />
      <View style={[styles.header, {paddingTop: insets.top}]}>
        <Row style={styles.bar}>
          {kind === 'stack' && (
            <IconButton
              icon="chevron-left"
              label={t('common.back')}
              variant="onDark"
              onPress={navigation.goBack}
            />
          )}
          <View style={[styles.title, kind !== 'stack' && styles.leadingTitle]}>
            {typeof title === 'string' ? (
              <AppText
                role="heading"
                variant={kind === 'stack' ? 'title' : 'metric'}
                color="white"
                maxFontSizeMultiplier={kind === 'stack' ? undefined : MAX_LARGE_TITLE_FONT_SCALE}
                numberOfLines={1}>
                {title}
              </AppText>
            ) : (
              title
            )}
          </View>
          {actions}
          {kind === 'tab' && <AccountButton />}
        </Row>
      </View>
    </View>
  );
}

const ROUNDED_BOTTOM = {
  borderBottomLeftRadius: SIZES.cardRadius,
  borderBottomRightRadius: SIZES.cardRadius,
};

const useStyles = createThemedStyles(colors => ({
  edge: {...ROUNDED_BOTTOM, zIndex: 1, paddingBottom: 4, backgroundColor: colors.headerEdge},
  header: {...ROUNDED_BOTTOM, backgroundColor: colors.header},
  bar: {minHeight: 60, paddingLeft: 8, paddingRight: 16},
  title: {flex: 1},
  leadingTitle: {paddingLeft: 12},
  account: {padding: 4},
}));
