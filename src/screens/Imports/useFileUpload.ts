import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {getErrorStatus} from '../../core/apiError';
import {useServices} from '../../core/contexts';
import {describeError} from '../../core/errorText';
import {showErrorMessage, showErrorToast} from '../../core/toast';
import type {PickedFile} from '../../platform/files';
import {useAsyncAction} from '../../queries/asyncAction';
import {watchImports} from '../../queries/imports';
import {uploadImport} from '../../services/api/imports.api';

const MAX_UPLOAD_BYTES = 1024 ** 3;

interface UploadProgress {
  fileName: string;
  fraction: number;
}

interface UploadFailure {
  file: PickedFile;
  message: string;
}

export interface FileUpload {
  isBusy: boolean;
  progress: UploadProgress | null;
  failures: UploadFailure[];
  chooseFiles(): void;
  uploadFiles(files: PickedFile[]): void;
  retryFailures(): void;
}

export function useFileUpload(): FileUpload {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const services = useServices();
  const [progress, setProgress] = useState<UploadProgress | null>(null);
  const [failures, setFailures] = useState<UploadFailure[]>([]);

  /** Returns why the upload failed, or null. */
  async function uploadFile(file: PickedFile): Promise<string | null> {
    if ((file.sizeBytes ?? 0) > MAX_UPLOAD_BYTES) {
      return t('imports.uploadTooLarge');
    }
    const reportProgress = (fraction: number) => setProgress({fileName: file.name, fraction});
    reportProgress(0);
    try {
      await uploadImport(services.api, file, reportProgress);
    } catch (error) {
      return getErrorStatus(error) === 413 ? t('imports.uploadTooLarge') : describeError(error);
    }
    await watchImports(services);
    return null;
  }

  const mutation = useAsyncAction(
    async (givenFiles?: PickedFile[]) => {
      const files = givenFiles ?? (await services.adapters.files.pickFiles());
      setFailures([]);
      for (const file of files) {
        const reason = await uploadFile(file);
        if (reason !== null) {
          const message = t('imports.uploadFailed', {fileName: file.name, reason});
          setFailures(previousFailures => [...previousFailures, {file, message}]);
          if (!navigation.isFocused()) {
            showErrorMessage(message);
          }
        }
      }
    },
    {onError: showErrorToast, onSettled: () => setProgress(null)},
  );

  return {
    isBusy: mutation.isPending,
    progress,
    failures,
    chooseFiles: () => mutation.mutate(undefined),
    uploadFiles: files => mutation.mutate(files),
    retryFailures: () => mutation.mutate(failures.map(failure => failure.file)),
  };
}
