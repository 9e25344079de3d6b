import { useState } from 'react';

import { describeLengthError } from '@/i18n/lengthText';

export interface TextFieldBinding {
  value: string;
  maxLength: number;
  errorMessage: string | undefined;
  onChangeText(text: string): void;
}

export interface TextForm<Name extends string> {
  values: Record<Name, string>;
  isSubmitted: boolean;
  hasChanges: boolean;
  /** The props of the `TextField` for `name`. */
  bindField(name: Name): TextFieldBinding;
  /** Returns the trimmed values, or null after showing each field's error. */
  validate(): Record<Name, string> | null;
}

/** The fields to send in an update, so that another device's or leader's change to the rest is kept. */
export function selectChangedFields<Fields extends object>(
  fields: Fields,
  initialFields: Fields,
): Partial<Fields> {
  const entries = Object.entries(fields).filter(
    ([name, value]) => value !== initialFields[name as keyof Fields],
  );
  return Object.fromEntries(entries) as Partial<Fields>;
}

/** A form of text fields with length limits. Errors show from the first submit on. */
export function useTextForm<Name extends string>(
  initialValues: Record<Name, string>,
  lengthRanges: Record<Name, [minLength: number, maxLength: number]>,
): TextForm<Name> {
  const [values, setValues] = useState(initialValues);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const names = Object.keys(lengthRanges) as Name[];
  const findError = (name: Name): string | undefined =>
    describeLengthError(values[name], lengthRanges[name][0], lengthRanges[name][1]);

  return {
    values,
    isSubmitted,
    hasChanges: names.some((name) => values[name] !== initialValues[name]),
    bindField: (name) => ({
      value: values[name],
      maxLength: lengthRanges[name][1],
      errorMessage: isSubmitted ? findError(name) : undefined,
      onChangeText: (text) => setValues((current) => ({ ...current, [name]: text })),
    }),
    validate() {
      setIsSubmitted(true);
      if (names.some(findError)) return null;
      const entries = names.map((name) => [name, values[name].trim()]);
      return Object.fromEntries(entries) as Record<Name, string>;
    },
  };
}
