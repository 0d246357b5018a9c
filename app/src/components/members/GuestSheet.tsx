import type { Participant } from '@waypurse/core/ledger/types';
import { LIMITS } from '@waypurse/core/limits';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { createUniqueNameSchema } from '../../services/formSchemas';
import type { Ledger, Tracked } from '../../services/ledger';
import { addGuest, deleteGuest, renameGuest } from '../../services/participants';
import { useAccount } from '../../stores/accountHooks';
import { Button } from '../ui/Button';
import { ErrorNotice } from '../ui/Notice';
import { TextPromptSheet } from '../ui/TextPromptSheet';
import { useAction } from '../ui/useAction';

interface GuestSheetProps {
  ledger: Ledger;
  /** The guest to rename or remove. Omitted to add one. */
  guest?: Tracked<Participant>;
  onSaved(participantId: string): void;
  onClose(): void;
}

export function GuestSheet({ ledger, guest, onSaved, onClose }: GuestSheetProps): ReactElement {
  const { t } = useTranslation();
  const account = useAccount();
  const otherNames = ledger.participants.filter(({ id }) => id !== guest?.id).map(({ name }) => name);

  const removal = useAction(async (removedGuest: Tracked<Participant>) => {
    await deleteGuest(account, ledger, removedGuest);
    onClose();
  });

  async function saveGuest(name: string): Promise<void> {
    if (guest) await renameGuest(account, ledger.trip.id, guest, name);
    onSaved(guest?.id ?? (await addGuest(account, ledger, name)));
  }

  return (
    <TextPromptSheet
      title={t(guest ? 'members.editGuest' : 'members.addGuest')}
      submitLabel={t(guest ? 'common.save' : 'members.addToTrip')}
      field={{
        label: t('field.name'),
        caption: t('members.guestHint'),
        maxLength: LIMITS.nameLength,
        autoCapitalize: 'words',
      }}
      schema={createUniqueNameSchema(otherNames)}
      initialText={guest?.name}
      onSubmit={saveGuest}
      onClose={onClose}
    >
      <ErrorNotice message={removal.errorMessage} />
      {guest ? (
        <Button
          variant="link"
          icon="trash"
          label={t('members.removeGuest')}
          onPress={() => removal.run(guest)}
        />
      ) : null}
    </TextPromptSheet>
  );
}
