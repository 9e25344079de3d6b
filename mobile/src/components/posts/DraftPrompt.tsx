import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { SPACING } from '@/constants/layout';
import { useDraftPrompt } from '@/hooks/posts/useDraftPrompt';
import type { Composer } from '@/stores/posts/composerStore';

import { DraftRow } from './DraftRow';
import { Button } from '../ui/Button';
import { DividedRows } from '../ui/Divider';
import { Sheet } from '../ui/Sheet';

export function DraftPrompt({ composer }: { composer: Composer }): ReactElement {
  const { t } = useTranslation();

  const { isOpen, drafts, resumeDraft, dismiss } = useDraftPrompt(composer);

  return (
    <Sheet isOpen={isOpen} title={t('composer.drafts.title')} onClose={dismiss}>
      <DividedRows>
        {drafts.map((draft) => (
          <DraftRow key={draft.id} draft={draft} onPress={() => resumeDraft(draft)} />
        ))}
      </DividedRows>
      <Button
        label={t('composer.drafts.startNew')}
        variant="outline"
        onPress={dismiss}
        style={styles.button}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  button: { marginTop: SPACING.md },
});
