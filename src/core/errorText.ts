import {get} from 'lodash';

import type {Schemas} from '../services/api/schemas';
import {getErrorBody, getErrorStatus, isNetworkError} from './apiError';
import {i18n} from './i18n';

const SQLITE_FULL_MESSAGE = 'database or disk is full';

/** A locale file gives a server error code its text under `errorCodes`. */
function translateErrorCode(code: string | undefined, defaultValue: string): string {
  return i18n.t(`errorCodes.${code}`, {defaultValue});
}

export function describeError(error: unknown): string {
  if (isNetworkError(error)) {
    return i18n.t('errors.network');
  }
  if (String(get(error, 'cause')).includes(SQLITE_FULL_MESSAGE)) {
    return i18n.t('errors.storageFull');
  }
  const isServerFault = (getErrorStatus(error) ?? 0) >= 500;
  return translateErrorCode(
    getErrorBody(error)?.code,
    i18n.t(isServerFault ? 'errors.server' : 'errors.unknown'),
  );
}

export function describeFieldError(fieldError: Schemas['FieldError']): string {
  return translateErrorCode(fieldError.code, i18n.t('errors.invalidField'));
}
