import {useTranslation} from 'react-i18next';

import {Button} from '../../components/Button';
import {EmptyState} from '../../components/EmptyState';
import {ListRow} from '../../components/ListRow';
import type {PickedFile} from '../../platform/files';

interface OpenedFileCardProps {
  file: PickedFile;
  onDismiss(): void;
}

/** Any app or link can hand over a file, so nothing is uploaded until the user agrees. */
export function OpenedFileCard({file, onDismiss}: OpenedFileCardProps) {
  const {t} = useTranslation();
  return (
    <EmptyState
      illustration="archive"
      title={t('imports.opened.title')}
      message={t('imports.opened.hint')}>
      <ListRow icon="file-outline" title={file.name} />
      <Button label={t('imports.opened.dismiss')} variant="text" onPress={onDismiss} />
    </EmptyState>
  );
}
