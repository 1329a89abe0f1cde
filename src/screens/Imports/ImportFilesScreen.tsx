import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {EmptyState} from '../../components/EmptyState';
import {List} from '../../components/ListRow';
import {Notice} from '../../components/Notice';
import {QueryBoundary} from '../../components/QueryBoundary';
import {Screen} from '../../components/Screen';
import {ListSkeleton} from '../../components/Skeleton';
import {useAdapters} from '../../core/contexts';
import {useIsOnline} from '../../hooks/useIsOnline';
import type {RootScreenProps} from '../../navigation/types';
import {useImportsQuery} from '../../queries/imports';
import type {FileImport} from '../../services/api/imports.api';
import {formatNumber} from '../../utils/format';
import {ImportRow} from './ImportRow';
import {OpenedFileCard} from './OpenedFileCard';
import {ProgressRow} from './ProgressRow';
import {SourceCard} from './SourceCard';
import {type FileUpload, useFileUpload} from './useFileUpload';

const COLLAPSED_IMPORT_COUNT = 3;

function UploadCard({upload}: {upload: FileUpload}) {
  const {t} = useTranslation();
  const {progress, failures, isBusy} = upload;
  return (
    <Card>
      {progress && (
        <List>
          <ProgressRow
            title={progress.fileName}
            subtitle={t('imports.uploading', {percent: formatNumber(100 * progress.fraction)})}
            icon="cloud-upload-outline"
            fraction={progress.fraction}
          />
        </List>
      )}
      {failures.map(({message}, index) => (
        <Notice key={index} icon="alert-outline" tone="warning" message={message} />
      ))}
      {!isBusy && (
        <Button label={t('common.retry')} variant="secondary" onPress={upload.retryFailures} />
      )}
    </Card>
  );
}

function RecentImportsCard({imports}: {imports: FileImport[]}) {
  const {t} = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const shownImports = isExpanded ? imports : imports.slice(0, COLLAPSED_IMPORT_COUNT);
  const expandAction = {label: t('common.seeAll'), onPress: () => setIsExpanded(true)};
  return (
    <Card
      title={t('imports.recent')}
      action={shownImports.length < imports.length ? expandAction : undefined}>
      <List>
        {shownImports.map(fileImport => (
          <ImportRow key={fileImport.id} fileImport={fileImport} />
        ))}
      </List>
    </Card>
  );
}

export function ImportFilesScreen({navigation, route}: RootScreenProps<'ImportFiles'>) {
  const {t} = useTranslation();
  const {files} = useAdapters();
  const isOnline = useIsOnline();
  const importsQuery = useImportsQuery();
  const upload = useFileUpload();
  const fileUri = route.params?.fileUri;
  const openedFile = fileUri ? files.openFile(fileUri) : null;
  const hasUpload = upload.progress !== null || upload.failures.length > 0;
  const dismissOpenedFile = () => navigation.setParams({fileUri: undefined});

  function startUpload(): void {
    if (openedFile) {
      upload.uploadFiles([openedFile]);
      dismissOpenedFile();
    } else {
      upload.chooseFiles();
    }
  }

  return (
    <Screen
      title={t('imports.title')}
      onRefresh={importsQuery.refetch}
      footer={
        <Button
          label={t(openedFile ? 'imports.opened.import' : 'imports.chooseFiles')}
          icon="file-plus-outline"
          isLoading={upload.isBusy}
          isDisabled={!isOnline}
          onPress={startUpload}
        />
      }>
      {openedFile && <OpenedFileCard file={openedFile} onDismiss={dismissOpenedFile} />}
      {hasUpload && <UploadCard upload={upload} />}
      <QueryBoundary query={importsQuery} skeleton={<ListSkeleton rowCount={3} />}>
        {imports =>
          imports.length > 0 ? (
            <RecentImportsCard imports={imports} />
          ) : (
            !openedFile &&
            !hasUpload && (
              <EmptyState
                illustration="archive"
                title={t('imports.intro.title')}
                message={t('imports.intro.message')}
              />
            )
          )
        }
      </QueryBoundary>
      {!openedFile && <SourceCard />}
    </Screen>
  );
}
