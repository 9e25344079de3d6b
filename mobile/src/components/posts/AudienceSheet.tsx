import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { SPACING } from '@/constants/layout';
import { useTargetChoices } from '@/hooks/posts/useTargetChoices';
import type { Composer } from '@/stores/posts/composerStore';

import { Button } from '../ui/Button';
import { Checkbox } from '../ui/Checkbox';
import { Sheet } from '../ui/Sheet';

interface AudienceSheetProps {
  composer: Composer;
  isOpen: boolean;
  submitLabel: string;
  onSubmit(): void;
  onClose(): void;
}

/** Every possible audience of a post, one to a line. */
export function AudienceSheet({
  composer,
  isOpen,
  submitLabel,
  onSubmit,
  onClose,
}: AudienceSheetProps): ReactElement {
  const { t } = useTranslation();
  const choices = useTargetChoices(composer);
  return (
    <Sheet isOpen={isOpen} title={t('audience.question')} onClose={onClose}>
      {choices.map(({ groupId, label, isSelected, toggle }) => (
        <Checkbox key={groupId} label={label} isChecked={isSelected} onChange={toggle} />
      ))}
      <Button
        label={submitLabel}
        isDisabled={!choices.some(({ isSelected }) => isSelected)}
        onPress={onSubmit}
        style={styles.button}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  button: { marginTop: SPACING.md },
});
