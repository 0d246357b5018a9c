import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmMemberSheet, type Traveller } from './ConfirmMemberSheet';
import { EarlierSplitsSheet } from './EarlierSplitsSheet';
import { GuestSheet } from './GuestSheet';
import { QrScannerSheet } from './QrScannerSheet';
import { RequestError } from '../../services/api/requestError';
import { shareIdFieldSchema } from '../../services/formSchemas';
import type { Ledger } from '../../services/ledger';
import { fetchTravellerName, listEqualSplitsWithout } from '../../services/participants';
import { useAccount, useIsOnline } from '../../stores/accountHooks';
import { useUser } from '../../stores/appStores';
import { SWATCHES } from '../../theme/tokens';
import { Button } from '../ui/Button';
import { MenuRow } from '../ui/ListRow';
import { Notice } from '../ui/Notice';
import { Sheet } from '../ui/Sheet';
import { TextPromptSheet } from '../ui/TextPromptSheet';

type Method = 'id' | 'scan' | 'guest';
type Step =
  | { name: 'method' | Method }
  | { name: 'confirm'; traveller: Traveller }
  | { name: 'earlierSplits'; participantId: string };

function MethodSheet({
  onSelect,
  onClose,
}: {
  onSelect(method: Method): void;
  onClose(): void;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const isVerified = useUser().email_verified;

  function openProfile(): void {
    onClose();
    navigation.navigate('Profile');
  }

  return (
    <Sheet title={t('members.add')} onClose={onClose}>
      {isOnline ? null : <Notice tone="warning" icon="cloud-offline" message={t('members.offline')} />}
      {isOnline && !isVerified ? (
        <Notice tone="accent" icon="mail" message={t('requestError.caller_unverified')}>
          <Button variant="link" label={t('members.openProfile')} onPress={openProfile} />
        </Notice>
      ) : null}
      {isOnline && isVerified ? (
        <>
          <MenuRow
            icon="qr-code"
            color={SWATCHES.coral}
            title={t('members.scan')}
            subtitle={t('members.scanHint')}
            onPress={() => onSelect('scan')}
          />
          <MenuRow
            icon="id-card"
            color={SWATCHES.violet}
            title={t('members.enterId')}
            subtitle={t('members.enterIdHint')}
            onPress={() => onSelect('id')}
          />
        </>
      ) : null}
      <MenuRow
        icon="person-add"
        color={SWATCHES.teal}
        title={t('members.addGuest')}
        subtitle={t('members.addGuestHint')}
        onPress={() => onSelect('guest')}
      />
    </Sheet>
  );
}

/** The sheets that add someone to a trip, one at a time. */
export function AddMemberFlow({ ledger, onClose }: { ledger: Ledger; onClose(): void }): ReactElement {
  const { t } = useTranslation();
  const account = useAccount();
  const user = useUser();
  const [step, setStep] = useState<Step>({ name: 'method' });

  async function lookUpTraveller(shareId: string): Promise<void> {
    if (shareId === user.share_id) throw new RequestError('own_share_id', "shareId is the user's own");
    setStep({ name: 'confirm', traveller: { shareId, name: await fetchTravellerName(account, shareId) } });
  }

  function offerEarlierSplits(participantId: string | null): void {
    if (participantId && listEqualSplitsWithout(ledger, participantId).length > 0)
      setStep({ name: 'earlierSplits', participantId });
    else onClose();
  }

  switch (step.name) {
    case 'method':
      return <MethodSheet onSelect={(name) => setStep({ name })} onClose={onClose} />;
    case 'scan':
      return (
        <QrScannerSheet
          onScan={lookUpTraveller}
          onTypeInstead={() => setStep({ name: 'id' })}
          onClose={onClose}
        />
      );
    case 'id':
      return (
        <TextPromptSheet
          title={t('members.enterId')}
          submitLabel={t('members.find')}
          field={{
            label: t('profile.personalId'),
            caption: t('members.enterIdHint'),
            autoCapitalize: 'characters',
            autoCorrect: false,
          }}
          schema={shareIdFieldSchema}
          onSubmit={lookUpTraveller}
          onClose={onClose}
        />
      );
    case 'guest':
      return <GuestSheet ledger={ledger} onSaved={offerEarlierSplits} onClose={onClose} />;
    case 'confirm':
      return (
        <ConfirmMemberSheet
          ledger={ledger}
          traveller={step.traveller}
          onAdded={offerEarlierSplits}
          onClose={onClose}
        />
      );
    case 'earlierSplits':
      return <EarlierSplitsSheet ledger={ledger} participantId={step.participantId} onClose={onClose} />;
  }
}
