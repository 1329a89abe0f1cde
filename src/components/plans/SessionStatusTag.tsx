import {useTranslation} from 'react-i18next';

import {Tag} from '../Tag';

export const STATUS_TAGS = {
  done: {icon: 'check-circle', tone: 'success'},
  missed: {icon: 'close-circle-outline', tone: 'warning'},
  skipped: {icon: 'debug-step-over', tone: 'neutral'},
} as const;

export function SessionStatusTag({status}: {status: keyof typeof STATUS_TAGS}) {
  const {t} = useTranslation();
  return <Tag label={t(`planSession.statuses.${status}`)} {...STATUS_TAGS[status]} />;
}
