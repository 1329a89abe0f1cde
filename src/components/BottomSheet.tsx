import {type ComponentRef, type ReactNode, useEffect, useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, View} from 'react-native';
import RBSheet from 'react-native-raw-bottom-sheet';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {SIZES} from '../theme/sizes';
import {createThemedStyles} from '../theme/useTheme';
import {AppText} from './AppText';
import {IconButton} from './Button';
import {Row} from './Layout';

const MAX_HEIGHT = '88%';

export interface SheetProps {
  isVisible: boolean;
  onClose(): void;
}

interface BottomSheetProps extends SheetProps {
  title: string;
  /** For a virtualized list: the sheet takes its maximum height and does not scroll. */
  hasOwnScrolling?: boolean;
  children: ReactNode;
}

function OpenSheet({title, hasOwnScrolling, onClose, children}: BottomSheetProps) {
  const {t} = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const sheetRef = useRef<ComponentRef<typeof RBSheet>>(null);
  // RBSheet's drag handler keeps the `onClose` of its first render.
  const onCloseRef = useRef(onClose);

  useEffect(() => sheetRef.current?.open(), []);

  useEffect(() => {
    onCloseRef.current = onClose;
  }, [onClose]);

  return (
    <RBSheet
      ref={sheetRef}
      draggable
      closeOnPressBack
      openDuration={0}
      closeDuration={0}
      onClose={() => onCloseRef.current()}
      customModalProps={{
        animationType: 'fade',
        statusBarTranslucent: true,
        navigationBarTranslucent: true,
      }}
      customAvoidingViewProps={{behavior: 'padding'}}
      customStyles={{
        wrapper: styles.scrim,
        container: [styles.sheet, hasOwnScrolling && styles.tallSheet],
        draggableIcon: styles.handle,
      }}>
      <Row style={styles.header}>
        <AppText role="heading" variant="title" numberOfLines={2} style={styles.fill}>
          {title}
        </AppText>
        <IconButton icon="close" label={t('common.close')} onPress={onClose} />
      </Row>
      {hasOwnScrolling ? (
        <View style={[styles.content, styles.fill, {paddingBottom: insets.bottom}]}>
          {children}
        </View>
      ) : (
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[
            styles.content,
            {paddingBottom: insets.bottom + SIZES.cardPadding},
          ]}>
          {children}
        </ScrollView>
      )}
    </RBSheet>
  );
}

/** As tall as its content. The children are mounted anew each time it opens. */
export function BottomSheet(props: BottomSheetProps) {
  return props.isVisible ? <OpenSheet {...props} /> : null;
}

const useStyles = createThemedStyles(colors => ({
  scrim: {backgroundColor: colors.scrim},
  sheet: {
    height: 'auto',
    maxHeight: MAX_HEIGHT,
    borderTopLeftRadius: SIZES.cardRadius,
    borderTopRightRadius: SIZES.cardRadius,
    backgroundColor: colors.surface,
  },
  tallSheet: {height: MAX_HEIGHT},
  handle: {marginBottom: 0, backgroundColor: colors.border},
  header: {paddingLeft: SIZES.cardPadding, paddingRight: 8},
  fill: {flex: 1},
  content: {gap: 12, paddingTop: 8, paddingHorizontal: SIZES.cardPadding},
}));
