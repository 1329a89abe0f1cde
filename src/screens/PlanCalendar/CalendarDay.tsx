import {useNavigation} from '@react-navigation/native';
import moment from 'moment';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {DateData} from 'react-native-calendars';

import {AppText} from '../../components/AppText';
import {Icon} from '../../components/Icon';
import {BREAK_ICONS} from '../../components/plans/breakIcons';
import {STATUS_TAGS} from '../../components/plans/SessionStatusTag';
import {useSessionColors} from '../../components/plans/useSessionColors';
import {TONES} from '../../components/Tag';
import {Touchable} from '../../components/Touchable';
import {findBreak, getSessionStatus, type PlanSession} from '../../domain/plans/plan';
import {useAthlete} from '../../hooks/useAthlete';
import {useToday} from '../../hooks/useToday';
import {useCurrentPlanQuery} from '../../queries/plans';
import {createThemedStyles} from '../../theme/useTheme';
import {DATE_FORMATS} from '../../utils/dateFormats';
import {formatSessionLabel, formatSessionSize} from '../../utils/sessionText';

const MAX_FONT_SCALE = 1.1;

function SessionSummary({session, status}: {session: PlanSession; status: PlanSession['status']}) {
  const styles = useStyles();
  const backgroundColor = useSessionColors()[session.kind];
  const size = formatSessionSize(session, useAthlete().units);
  const tag = status === 'planned' ? null : STATUS_TAGS[status];
  return (
    <>
      <AppText variant="bodyStrong" maxFontSizeMultiplier={MAX_FONT_SCALE} style={styles.size}>
        {size.value}
      </AppText>
      <AppText color="textMuted" maxFontSizeMultiplier={MAX_FONT_SCALE} style={styles.unit}>
        {size.unit}
      </AppText>
      <View style={[styles.stripe, {backgroundColor}]} />
      {tag && (
        <View style={styles.badge}>
          <Icon name={tag.icon} size={14} color={TONES[tag.tone].foreground} />
        </View>
      )}
    </>
  );
}

export function CalendarDay({date}: {date?: DateData}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const styles = useStyles();
  const {units} = useAthlete();
  const today = useToday();
  const plan = useCurrentPlanQuery().data;
  const session = plan?.sessions.find(candidate => candidate.date === date?.dateString);
  const cellStyle = [styles.cell, date?.dateString === today && styles.today];
  const dayNumber = (
    <AppText variant="caption" color="textMuted" maxFontSizeMultiplier={MAX_FONT_SCALE}>
      {date?.day}
    </AppText>
  );
  if (!session) {
    const planBreak = plan && date && findBreak(plan, date.dateString);
    return (
      <View style={cellStyle}>
        {dayNumber}
        {planBreak && (
          <View accessible role="img" aria-label={t(`planBreaks.${planBreak.reason}`)}>
            <Icon name={BREAK_ICONS[planBreak.reason]} size={18} color="textMuted" />
          </View>
        )}
      </View>
    );
  }
  const status = getSessionStatus(session, today);
  return (
    <Touchable
      aria-label={[
        moment(session.date).format(DATE_FORMATS.weekdayAndDate),
        formatSessionLabel(session, units),
        t(`planSession.statuses.${status}`),
      ].join(', ')}
      hitSlop={4}
      onPress={() => navigation.navigate('PlanSession', {sessionId: session.id})}
      style={[cellStyle, styles.session]}>
      {dayNumber}
      <SessionSummary session={session} status={status} />
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors => ({
  cell: {
    alignSelf: 'stretch',
    alignItems: 'center',
    height: 64,
    marginHorizontal: 1.5,
    marginVertical: -5,
    borderWidth: 1.5,
    borderRadius: 12,
    borderColor: 'transparent',
  },
  today: {borderColor: colors.primary},
  session: {backgroundColor: colors.surfaceMuted},
  size: {lineHeight: 18},
  unit: {fontSize: 10, lineHeight: 13},
  stripe: {width: '55%', height: 4, marginTop: 3, borderRadius: 2},
  badge: {
    position: 'absolute',
    top: -4,
    right: -4,
    borderRadius: 7,
    backgroundColor: colors.surface,
  },
}));
