import {useTranslation} from 'react-i18next';

import {useRunTotalsQuery} from '../../queries/progress';

/** Extends `sentence`, which says what a card needs, while the server lacks one of the runs. */
export function useSyncHint(sentence: string): string {
  const {t} = useTranslation();
  const hasUnsyncedRun = Boolean(useRunTotalsQuery().data?.longestUnsyncedM);
  return hasUnsyncedRun ? `${sentence} ${t('progress.awaitsSync')}` : sentence;
}
