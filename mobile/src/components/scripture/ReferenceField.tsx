import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { PassageSelection } from '@/hooks/scripture/usePassageSelection';
import { describeReferenceError } from '@/i18n/referenceText';

import type { AppTextInputProps } from '../ui/AppTextInput';
import { FieldMessage } from '../ui/FieldMessage';
import { SearchField } from '../ui/SearchField';

interface ReferenceFieldProps extends Pick<AppTextInputProps, 'returnKeyType' | 'onSubmitEditing'> {
  selection: PassageSelection;
}

/** Takes a typed reference, and shows its error. */
export function ReferenceField({ selection, ...inputProps }: ReferenceFieldProps): ReactElement {
  const { t } = useTranslation();
  const { typedText = '', error, changeTypedText } = selection;

  return (
    <>
      <SearchField
        aria-label={t('scripture.referenceLabel')}
        placeholder={t('scripture.referencePlaceholder')}
        value={typedText}
        onChangeText={changeTypedText}
        {...inputProps}
      />
      <FieldMessage errorMessage={error && describeReferenceError(error)} />
    </>
  );
}
