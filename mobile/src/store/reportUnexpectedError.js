import { CommandError } from '@tercet/engine';

import { ApiError } from '../api/ApiError.js';
import { StorageError } from './storage/storedValues.js';

const EXPECTED_ERROR_CLASSES = [ApiError, CommandError, StorageError];

/** Passes a caught error to `services.reportError`, unless it is a refusal or a known failure. */
export function reportUnexpectedError(services, error) {
  const isExpected = EXPECTED_ERROR_CLASSES.some((ErrorClass) => error instanceof ErrorClass);
  if (!isExpected) services.reportError(error);
}
