import type {ReactNode} from 'react';
import {type StyleProp, View, type ViewStyle} from 'react-native';

import {SIZES} from '../theme/sizes';
import {createThemedStyles} from '../theme/useTheme';
import {AppText} from './AppText';
import {Button, type ButtonProps} from './Button';
import {Row} from './Layout';

interface CardProps {
  title?: string;
  /** Muted text opposite the title. */
  caption?: string;
  /** A text button opposite the title. */
  action?: Pick<ButtonProps, 'label' | 'accessibilityLabel' | 'onPress'>;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

export function Card({title, caption, action, style, children}: CardProps) {
  const styles = useStyles();
  return (
    <View style={[styles.card, style]}>
      {title !== undefined && (
        <Row gap={8} justify="space-between">
          <AppText role="heading" variant="title" style={styles.title}>
            {title}
          </AppText>
          {caption !== undefined && (
            <AppText variant="caption" color="textMuted">
              {caption}
            </AppText>
          )}
          {action && <Button {...action} variant="text" isCompact style={styles.action} />}
        </Row>
      )}
      {children}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  card: {
    gap: 12,
    padding: SIZES.cardPadding,
    borderRadius: SIZES.cardRadius,
    backgroundColor: colors.surface,
  },
  title: {flexShrink: 1},
  action: {marginVertical: -10, marginRight: -16},
}));
