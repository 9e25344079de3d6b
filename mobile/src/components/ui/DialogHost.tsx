import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { SPACING } from '@/constants/layout';
import { closeDialog, overlayStore, type Dialog, type MenuAction } from '@/stores/overlayStore';

import { AppText } from './AppText';
import { Button } from './Button';
import { ListRow } from './ListRow';
import { Sheet } from './Sheet';

function DialogSheet({ dialog, isOpen }: { dialog: Dialog; isOpen: boolean }): ReactElement {
  const { t } = useTranslation();

  function handleAnswer(isConfirmed: boolean): void {
    closeDialog(dialog);
    if (dialog.type === 'confirmation') dialog.resolve(isConfirmed);
  }

  function handleAction(action: MenuAction): void {
    closeDialog(dialog);
    action.onPress();
  }

  return (
    <Sheet isOpen={isOpen} title={dialog.title} onClose={() => handleAnswer(false)}>
      {dialog.type === 'menu' ? (
        dialog.actions.map((action, index) => (
          <ListRow
            key={index}
            title={action.label}
            subtitle={action.description}
            icon={action.icon}
            isDestructive={action.isDestructive}
            isSelected={action.isSelected}
            onPress={() => handleAction(action)}
          />
        ))
      ) : (
        <>
          {dialog.message && <AppText color="textSecondary">{dialog.message}</AppText>}
          {dialog.items?.map(({ label, icon }, index) => (
            <ListRow key={index} title={label} icon={icon} />
          ))}
          <View style={styles.buttons}>
            <Button
              label={dialog.confirmLabel ?? t('common.ok')}
              variant={dialog.isDestructive ? 'danger' : 'primary'}
              onPress={() => handleAnswer(true)}
            />
            {dialog.confirmLabel && (
              <Button
                label={dialog.cancelLabel ?? t('common.cancel')}
                variant="outline"
                onPress={() => {
                  dialog.onCancel?.();
                  handleAnswer(false);
                }}
              />
            )}
          </View>
        </>
      )}
    </Sheet>
  );
}

/** Shows the menus and confirmations of `overlayStore`. */
export function DialogHost(): ReactElement[] {
  const openDialog = useStore(overlayStore, (state) => state.dialogs[0]);
  // The previous dialog stays mounted while it slides away.
  const [entries, setEntries] = useState<{ key: number; dialog: Dialog }[]>([]);
  const lastEntry = entries.at(-1);
  if (openDialog && openDialog !== lastEntry?.dialog) {
    setEntries([...entries.slice(-1), { key: (lastEntry?.key ?? 0) + 1, dialog: openDialog }]);
  }
  return entries.map(({ key, dialog }) => (
    <DialogSheet key={key} dialog={dialog} isOpen={dialog === openDialog} />
  ));
}

const styles = StyleSheet.create({
  buttons: { gap: SPACING.sm, paddingTop: SPACING.xl },
});
