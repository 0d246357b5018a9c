import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { describeParticipant, type Roster } from '../../i18n/describeLedger';
import { Avatar } from '../ui/Avatar';
import { Column } from '../ui/Layout';
import { ChoiceRow } from '../ui/ListRow';
import { Sheet } from '../ui/Sheet';

interface ParticipantSheetProps {
  title: string;
  roster: Roster;
  value: string;
  onSelect(participantId: string): void;
  onClose(): void;
}

export function ParticipantSheet({
  title,
  roster,
  value,
  onSelect,
  onClose,
}: ParticipantSheetProps): ReactElement {
  const { t } = useTranslation();

  function selectParticipant(id: string): void {
    onSelect(id);
    onClose();
  }

  return (
    <Sheet title={title} onClose={onClose}>
      <Column>
        {roster.participants.map(({ id, name }) => (
          <ChoiceRow
            key={id}
            role="radio"
            leading={<Avatar name={name} size={36} />}
            title={describeParticipant(t, roster, id)}
            isSelected={id === value}
            onPress={() => selectParticipant(id)}
          />
        ))}
      </Column>
    </Sheet>
  );
}
