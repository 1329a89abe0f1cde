import {useTranslation} from 'react-i18next';

import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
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
    <Card title={t('imports.opened.title')}>
      <ListRow icon="file-outline" title={file.name} subtitle={t('imports.opened.hint')} />
      <Button label={t('imports.opened.dismiss')} variant="text" onPress={onDismiss} />
    </Card>
  );
}
