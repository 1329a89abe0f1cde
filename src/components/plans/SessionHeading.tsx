import {useTranslation} from 'react-i18next';

import type {ScheduledSession} from '../../domain/plans/plan';
import {useAthlete} from '../../hooks/useAthlete';
import {formatMainSet, formatSessionSize, formatSessionTitle} from '../../utils/sessionText';
import {AppText} from '../AppText';
import {Column, Row} from '../Layout';

export function SessionHeading({session, caption}: {session: ScheduledSession; caption: string}) {
  const {t} = useTranslation();
  const {units} = useAthlete();
  const kind = formatSessionTitle(session);
  const size = formatSessionSize(session, units);
  const isSetInTitle =
    !session.name && (session.kind === 'interval' || session.kind === 'run_walk');
  return (
    <Row gap={8}>
      <Column flex={1}>
        <AppText variant="caption" color="textMuted">
          {caption}
        </AppText>
        <AppText role="heading" variant="title">
          {isSetInTitle
            ? t('planSession.titleWithSet', {kind, mainSet: formatMainSet(session, units)})
            : kind}
        </AppText>
      </Column>
      <AppText variant="metric">
        {size.value}
        <AppText variant="captionStrong" color="textMuted">{` ${size.unit}`}</AppText>
      </AppText>
    </Row>
  );
}
