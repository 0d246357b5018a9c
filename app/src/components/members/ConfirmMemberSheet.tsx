import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Ledger } from '../../services/ledger';
import { addMember } from '../../services/participants';
import { useAccount } from '../../stores/accountHooks';
import { Avatar } from '../ui/Avatar';
import { Button } from '../ui/Button';
import { ListRow } from '../ui/ListRow';
import { ErrorNotice } from '../ui/Notice';
import { OptionCard } from '../ui/OptionCard';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';
import { useAction } from '../ui/useAction';

export interface Traveller {
  shareId: string;
  name: string;
}

interface ConfirmMemberSheetProps {
  ledger: Ledger;
  traveller: Traveller;
  /** `participantId` is null when the traveller took over a guest and so is not new to the trip. */
  onAdded(participantId: string | null): void;
  onClose(): void;
}

export function ConfirmMemberSheet({
  ledger,
  traveller: { shareId, name },
  onAdded,
  onClose,
}: ConfirmMemberSheetProps): ReactElement {
  const { t } = useTranslation();
  const account = useAccount();
  const [guests] = useState(() => ledger.participants.filter((participant) => participant.role === 'guest'));
  const [guestId, setGuestId] = useState<string>();

  const addition = useAction(async () => {
    const participantId = await addMember(account, ledger.trip.id, shareId, guestId);
    onAdded(guestId ? null : participantId);
  });

  return (
    <Sheet title={t('members.confirmTitle')} onClose={onClose}>
      <ListRow leading={<Avatar name={name} size={48} />} title={name} subtitle={t('members.confirmHint')} />
      {guests.length > 0 ? (
        <>
          <Text weight="bold">{t('members.isGuestQuestion', { name })}</Text>
          <OptionCard
            title={t('members.someoneNew')}
            subtitle={t('members.someoneNewHint')}
            isSelected={guestId === undefined}
            onSelect={() => setGuestId(undefined)}
          />
          {guests.map((guest) => (
            <OptionCard
              key={guest.id}
              title={t('members.isGuest', { name: guest.name })}
              subtitle={t('members.isGuestHint')}
              isSelected={guestId === guest.id}
              onSelect={() => setGuestId(guest.id)}
            />
          ))}
        </>
      ) : null}
      <ErrorNotice message={addition.errorMessage} />
      <Button label={t('members.addToTrip')} isBusy={addition.isRunning} onPress={addition.run} />
    </Sheet>
  );
}
