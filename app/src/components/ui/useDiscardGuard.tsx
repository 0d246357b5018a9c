import { type NavigationAction, useNavigation, usePreventRemove } from '@react-navigation/native';
import { type ReactElement, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from './ConfirmSheet';
import { playLightHaptic } from './haptics';

interface DiscardGuard {
  /** The confirmation sheet, for the screen to render. */
  discardSheet: ReactElement | null;
  /** Runs `save`, then `leave`, which may navigate without a question. Does nothing after one success. */
  saveAndLeave<Saved>(save: () => Promise<Saved>, leave: (saved: Saved) => void): Promise<void>;
}

/** Asks before a form with unsaved changes is left, whether by a button, a gesture or Android's back key. */
export function useDiscardGuard(hasChanges: boolean): DiscardGuard {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  const isSavedRef = useRef(false);

  usePreventRemove(hasChanges, ({ data }) => {
    if (isSavedRef.current) navigation.dispatch(data.action);
    else setBlockedAction(data.action);
  });

  // A screen stays tappable during its closing transition, so Save can be pressed again after it succeeded.
  async function saveAndLeave<Saved>(
    save: () => Promise<Saved>,
    leave: (saved: Saved) => void,
  ): Promise<void> {
    if (isSavedRef.current) return;
    const saved = await save();
    isSavedRef.current = true;
    playLightHaptic();
    leave(saved);
  }

  const discardSheet = blockedAction && (
    <ConfirmSheet
      title={t('discard.title')}
      message={t('discard.message')}
      confirmLabel={t('common.discard')}
      cancelLabel={t('discard.keepEditing')}
      isDestructive
      onConfirm={() => navigation.dispatch(blockedAction)}
      onClose={() => setBlockedAction(null)}
    />
  );
  return { discardSheet, saveAndLeave };
}
