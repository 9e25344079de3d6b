import { findLengthError } from '@streamside/domain/fields';

import { i18n } from './i18n';

/** The message for a field whose `text` is outside its limits; undefined when it is valid. */
export function describeLengthError(
  text: string,
  minLength: number,
  maxLength: number,
): string | undefined {
  const lengthError = findLengthError(text, minLength, maxLength);
  return lengthError ? i18n.t(`errors.length.${lengthError}`, { minLength, maxLength }) : undefined;
}
