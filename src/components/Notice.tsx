import {StyleSheet} from 'react-native';

import {SIZES} from '../theme/sizes';
import {useTheme} from '../theme/useTheme';
import {AppText} from './AppText';
import {Button, type ButtonProps} from './Button';
import {Icon, type IconName} from './Icon';
import {Column, Row} from './Layout';
import {type Tone, TONES} from './Tag';

interface NoticeProps {
  icon: IconName;
  message: string;
  tone?: Tone;
  action?: Pick<ButtonProps, 'label' | 'onPress'>;
}

/** A tinted box with a sentence of advice or warning. */
export function Notice({icon, message, tone = 'info', action}: NoticeProps) {
  const {colors} = useTheme();
  const {background, foreground} = TONES[tone];
  return (
    <Row gap={12} style={[styles.notice, {backgroundColor: colors[background]}]}>
      <Icon name={icon} color={foreground} />
      <Column flex={1}>
        <AppText role={tone === 'warning' ? 'alert' : undefined} style={styles.message}>
          {message}
        </AppText>
        {action && <Button {...action} variant="text" isCompact style={styles.action} />}
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  notice: {padding: 12, borderRadius: SIZES.insetRadius},
  message: {fontSize: 13, lineHeight: 19},
  action: {alignSelf: 'flex-start', marginBottom: -10, marginTop: -4, paddingHorizontal: 0},
});
