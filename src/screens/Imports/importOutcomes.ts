import {without} from 'lodash';

import type {FileImport, ImportOutcome} from '../../services/api/imports.api';

export const WORKOUT_OUTCOMES = ['imported', 'merged', 'duplicate', 'route', 'skipped'] as const;
const OUTCOMES = [...WORKOUT_OUTCOMES, 'restored', 'other'] as const;

export function countOutcomes(fileImport: FileImport): Record<ImportOutcome, number> {
  const {counts, duplicateCount = 0, restoredCount, otherFileCount} = fileImport;
  return {
    ...counts,
    duplicate: duplicateCount,
    skipped: counts.skipped - duplicateCount,
    restored: restoredCount,
    other: otherFileCount,
  };
}

export function listOutcomes(fileImport: FileImport): ImportOutcome[] {
  const counts = countOutcomes(fileImport);
  return OUTCOMES.filter(outcome => counts[outcome] > 0);
}

/** The reason stands for the whole upload if its only item was skipped. */
export function findLoneSkipReason(fileImport: FileImport): FileImport['skipReason'] {
  return without(listOutcomes(fileImport), 'other').length === 1 ? fileImport.skipReason : null;
}
