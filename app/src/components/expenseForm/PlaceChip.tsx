import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useExpenseForm } from './ExpenseFormContext';
import { usePlatform } from '../../platform/PlatformContext';
import { SWATCHES } from '../../theme/tokens';
import { Button } from '../ui/Button';
import { Chip } from '../ui/Chip';
import { MenuRow } from '../ui/ListRow';
import { PermissionNotice } from '../ui/PermissionNotice';
import { Sheet } from '../ui/Sheet';
import { showToast } from '../ui/toast';

/** The place chip and its sheet. The position is fetched in the background, so Save never waits for it. */
export function PlaceChip(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const platform = usePlatform();
  const { draft, updateDraft } = useExpenseForm();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const [status, setStatus] = useState<'idle' | 'locating' | 'denied'>('idle');
  const requestRef = useRef<AbortController>(null);

  useEffect(() => () => requestRef.current?.abort(), []);

  /** Closes the sheet and abandons a slow fix, which must not replace a later choice. */
  function startChoice(): AbortSignal {
    requestRef.current?.abort();
    requestRef.current = new AbortController();
    setIsSheetOpen(false);
    setStatus('idle');
    return requestRef.current.signal;
  }

  async function selectCurrentPosition(): Promise<void> {
    if ((await platform.location.requestPermission()) !== 'granted') return setStatus('denied');
    const signal = startChoice();
    setStatus('locating');
    const location = await platform.location.getCurrentPosition().catch(() => null);
    if (signal.aborted) return;
    setStatus('idle');
    if (location) updateDraft({ location });
    else showToast({ message: t('place.noFix'), tone: 'warning' });
  }

  function openPicker(): void {
    startChoice();
    navigation.navigate('PlacePicker');
  }

  function removePlace(): void {
    startChoice();
    updateDraft({ location: null });
  }

  const label = t(draft.location ? 'place.pinned' : 'field.place');
  return (
    <>
      <Chip
        icon="location"
        variant={draft.location ? 'filled' : 'empty'}
        label={status === 'locating' ? t('place.locating') : label}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen ? (
        <Sheet title={t('field.place')} onClose={() => setIsSheetOpen(false)}>
          {status === 'denied' ? <PermissionNotice message={t('place.denied')} /> : null}
          <MenuRow
            icon="locate"
            color={SWATCHES.blue}
            title={t('place.current')}
            subtitle={t('place.currentHint')}
            onPress={selectCurrentPosition}
          />
          <MenuRow
            icon="map"
            color={SWATCHES.green}
            title={t('place.pick')}
            subtitle={t('place.pickHint')}
            onPress={openPicker}
          />
          {draft.location ? (
            <Button variant="link" icon="trash" label={t('place.remove')} onPress={removePlace} />
          ) : null}
        </Sheet>
      ) : null}
    </>
  );
}
