import type { Participant } from '@waypurse/core/ledger/types';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { RADII, SPACING } from '../../theme/tokens';
import { Avatar } from '../ui/Avatar';
import { Badge } from '../ui/Badge';
import { Card } from '../ui/Card';
import { Column, Row } from '../ui/Layout';
import { Text } from '../ui/Text';

const ROLE_TONES = { owner: 'accent', member: 'good', guest: 'neutral' } as const;

interface ParticipantCardProps {
  participant: Participant;
  isSelf: boolean;
  action: ReactNode;
}

export function ParticipantCard({
  participant: { name, role, isFormerMember },
  isSelf,
  action,
}: ParticipantCardProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Card style={{ padding: SPACING.md, borderRadius: RADII.row }}>
      <Row gap="md">
        <Avatar name={name} size={48} />
        <Column fill gap="xxs" align="flex-start">
          <Text weight="bold" numberOfLines={2}>
            {isSelf ? t('members.self', { name }) : name}
          </Text>
          <Badge
            tone={ROLE_TONES[role]}
            label={t(isFormerMember ? 'members.role.former' : `members.role.${role}`)}
          />
        </Column>
        {action}
      </Row>
    </Card>
  );
}
