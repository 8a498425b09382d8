import type { ConfirmOptions, Dialogs } from './dialogs';

/** Derives `confirm` from `choose`: a confirmation is a dialog with one choice. */
export function createDialogs({ choose, showMenu }: Omit<Dialogs, 'confirm'>): Dialogs {
  async function confirm({ confirmLabel, isDestructive, ...text }: ConfirmOptions): Promise<boolean> {
    const isConfirmed = await choose({ ...text, choices: [{ value: true, label: confirmLabel, isDestructive }] });
    return isConfirmed ?? false;
  }

  return { confirm, choose, showMenu };
}
