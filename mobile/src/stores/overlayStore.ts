import { createStore } from 'zustand/vanilla';

import type { IconName } from '@/constants/icons';

export interface MenuAction {
  label: string;
  icon?: IconName;
  description?: string;
  isDestructive?: boolean;
  isSelected?: boolean;
  onPress(): void;
}

export interface Menu {
  title?: string;
  actions: MenuAction[];
}

export interface Confirmation {
  title: string;
  message?: string;
  /** Rows under the message, which take no press. */
  items?: Pick<MenuAction, 'label' | 'icon'>[];
  /** Without it, the dialog is a notice with one button. */
  confirmLabel?: string;
  cancelLabel?: string;
  /** Runs for the cancel button only, and not when the dialog is dismissed. */
  onCancel?(): void;
  isDestructive?: boolean;
}

export type Dialog =
  | ({ type: 'menu' } & Menu)
  | ({ type: 'confirmation'; resolve(isConfirmed: boolean): void } & Confirmation);

interface OverlayState {
  toast: { message: string; action?: MenuAction } | null;
  /** Shown one at a time, in order. */
  dialogs: Dialog[];
}

export const overlayStore = createStore<OverlayState>(() => ({ toast: null, dialogs: [] }));

function openDialog(dialog: Dialog): void {
  overlayStore.setState(({ dialogs }) => ({ dialogs: [...dialogs, dialog] }));
}

export function closeDialog(dialog: Dialog): void {
  overlayStore.setState(({ dialogs }) => ({ dialogs: dialogs.filter((open) => open !== dialog) }));
}

export function showToast(message: string, action?: MenuAction): void {
  overlayStore.setState({ toast: { message, action } });
}

export function showMenu(menu: Menu): void {
  openDialog({ type: 'menu', ...menu });
}

export function requestConfirmation(confirmation: Confirmation): Promise<boolean> {
  return new Promise((resolve) => openDialog({ type: 'confirmation', resolve, ...confirmation }));
}

export function confirmDestructiveAction(
  title: string,
  message: string,
  confirmLabel: string,
): Promise<boolean> {
  return requestConfirmation({ title, message, confirmLabel, isDestructive: true });
}

/** A modal message that stays until it is dismissed. */
export function showNotice(title: string, message?: string): void {
  const isShown = overlayStore
    .getState()
    .dialogs.some(
      (dialog) =>
        dialog.type === 'confirmation' && dialog.title === title && dialog.message === message,
    );
  if (!isShown) void requestConfirmation({ title, message });
}

export function clearOverlays(): void {
  overlayStore.setState({ toast: null, dialogs: [] });
}
