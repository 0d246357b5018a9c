import { StackActions, useNavigation } from '@react-navigation/native';
import type { Participant } from '@waypurse/core/ledger/types';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AddMemberFlow } from '../components/members/AddMemberFlow';
import { GuestSheet } from '../components/members/GuestSheet';
import { ParticipantCard } from '../components/members/ParticipantCard';
import { useOpenLedger } from '../components/trip/OpenLedgerContext';
import { TabScrollView } from '../components/trip/TabScrollView';
import { Button, IconButton } from '../components/ui/Button';
import { ConfirmSheet } from '../components/ui/ConfirmSheet';
import { Text } from '../components/ui/Text';
import type { Tracked } from '../services/ledger';
import { removeMember } from '../services/participants';
import { useAccount } from '../stores/accountHooks';

type OpenSheet =
  { name: 'add' | 'leave' } | { name: 'editGuest' | 'remove'; participant: Tracked<Participant> };

export function MembersScreen(): ReactElement {
  const { t } = useTranslation();
  const account = useAccount();
  const rootNavigation = useNavigation().getParent();
  const ledger = useOpenLedger();
  const { trip, participants, selfId } = ledger;
  const [sheet, setSheet] = useState<OpenSheet | null>(null);
  const closeSheet = (): void => setSheet(null);
  const isOwner = trip.ownerId === account.userId;
  const hasOtherMembers = participants.some(({ id, userId }) => userId !== null && id !== selfId);
  const leaveMessage = t(isOwner ? 'members.leaveAsOwner' : 'members.leaveAsMember');

  async function leaveTrip(): Promise<void> {
    await removeMember(account, trip.id, selfId);
    rootNavigation?.dispatch(StackActions.popToTop());
  }

  function renderAction(participant: Tracked<Participant>): ReactElement | null {
    const { name, role } = participant;
    if (role === 'guest')
      return (
        <IconButton
          icon="create"
          surface="fill"
          label={t('members.editNamed', { name })}
          onPress={() => setSheet({ name: 'editGuest', participant })}
        />
      );
    if (!isOwner || participant.id === selfId) return null;
    return (
      <IconButton
        icon="person-remove"
        surface="fill"
        label={t('members.removeNamed', { name })}
        onPress={() => setSheet({ name: 'remove', participant })}
      />
    );
  }

  return (
    <TabScrollView>
      {participants.map((participant) => (
        <ParticipantCard
          key={participant.id}
          participant={participant}
          isSelf={participant.id === selfId}
          action={renderAction(participant)}
        />
      ))}
      <Button
        variant="dashed"
        icon="person-add"
        label={t('members.add')}
        onPress={() => setSheet({ name: 'add' })}
      />
      <Text size="sm" color="secondary" align="center">
        {t('members.explanation')}
      </Text>
      <Button
        variant="link"
        icon="exit"
        label={t('members.leave')}
        onPress={() => setSheet({ name: 'leave' })}
      />

      {sheet?.name === 'add' ? <AddMemberFlow ledger={ledger} onClose={closeSheet} /> : null}
      {sheet?.name === 'editGuest' ? (
        <GuestSheet ledger={ledger} guest={sheet.participant} onSaved={closeSheet} onClose={closeSheet} />
      ) : null}
      {sheet?.name === 'remove' ? (
        <ConfirmSheet
          title={t('members.removeTitle', { name: sheet.participant.name })}
          message={t('members.removeMessage')}
          confirmLabel={t('common.remove')}
          isDestructive
          onConfirm={() => removeMember(account, trip.id, sheet.participant.id)}
          onClose={closeSheet}
        />
      ) : null}
      {sheet?.name === 'leave' ? (
        <ConfirmSheet
          title={t('members.leaveTitle')}
          message={hasOtherMembers ? leaveMessage : t('members.leaveAsLast')}
          confirmLabel={t('members.leave')}
          isDestructive
          onConfirm={leaveTrip}
          onClose={closeSheet}
        />
      ) : null}
    </TabScrollView>
  );
}
