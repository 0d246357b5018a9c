import { zodResolver } from '@hookform/resolvers/zod';
import type { Transfer } from '@waypurse/core/ledger/types';
import type { CurrencyCode } from '@waypurse/core/money/currencies';
import { type ReactElement, useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { z } from 'zod';

import { describeParticipant } from '../../i18n/describeLedger';
import { useI18n } from '../../i18n/useI18n';
import { parsePositiveAmount, unwrapField } from '../../services/formSchemas';
import type { Ledger } from '../../services/ledger';
import { recordSettlement } from '../../services/settlements';
import { useAccount } from '../../stores/accountHooks';
import { ParticipantSheet } from '../members/ParticipantSheet';
import { Button } from '../ui/Button';
import { SelectField } from '../ui/Field';
import { FormTextField } from '../ui/FormTextField';
import { Row } from '../ui/Layout';
import { ErrorNotice } from '../ui/Notice';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';
import { useAction } from '../ui/useAction';

const PARTY_FIELDS = ['fromId', 'toId'] as const;

interface PaymentSheetProps {
  ledger: Ledger;
  /** Its amount is offered only if it is in the trip's home currency. */
  initialTransfer?: Transfer & { homeCurrency: CurrencyCode };
  /** The rejected settlement that this payment replaces. */
  rejectionId?: string;
  onClose(): void;
}

/** Records a partial payment, or one that was not suggested. */
export function PaymentSheet({
  ledger,
  initialTransfer,
  rejectionId,
  onClose,
}: PaymentSheetProps): ReactElement {
  const { t, format } = useI18n();
  const account = useAccount();
  const { homeCurrency } = ledger.trip;
  const [choosingField, setChoosingField] = useState<(typeof PARTY_FIELDS)[number] | null>(null);
  const getKnownId = (id?: string): string =>
    ledger.participants.find((participant) => participant.id === id)?.id ?? ledger.selfId;

  const schema = z
    .object({
      fromId: z.string(),
      toId: z.string(),
      amount: z
        .string()
        .transform((text, context) =>
          unwrapField(parsePositiveAmount(text, homeCurrency, format.decimalMark), context, []),
        ),
    })
    .refine((transfer) => transfer.fromId !== transfer.toId, { path: ['toId'] });
  const { control, formState, setValue, handleSubmit } = useForm({
    resolver: zodResolver(schema),
    defaultValues: {
      fromId: getKnownId(initialTransfer?.fromId),
      toId: getKnownId(initialTransfer?.toId ?? ledger.participants[1]?.id),
      amount:
        initialTransfer?.homeCurrency === homeCurrency
          ? format.formatEditableAmount(initialTransfer.amount, homeCurrency)
          : '',
    },
  });
  const [fromId, toId] = useWatch({ control, name: PARTY_FIELDS });
  const parties = { fromId, toId };

  const save = useAction(
    handleSubmit(async (transfer) => {
      await recordSettlement(account, ledger, transfer, rejectionId);
      onClose();
    }),
  );

  return (
    <>
      <Sheet title={t('payment.title')} onClose={onClose}>
        <Text size="sm" color="secondary">
          {t('payment.hint')}
        </Text>
        <Row align="flex-start">
          {PARTY_FIELDS.map((field) => (
            <SelectField
              key={field}
              fill
              label={t(`payment.${field}`)}
              value={describeParticipant(t, ledger, parties[field])}
              error={formState.errors[field] && fromId === toId ? t('payment.samePerson') : undefined}
              onPress={() => setChoosingField(field)}
            />
          ))}
        </Row>
        <FormTextField control={control} name="amount" currency={homeCurrency} label={t('field.amount')} />
        <ErrorNotice message={save.errorMessage} />
        <Button label={t('payment.save')} onPress={save.run} />
      </Sheet>
      {choosingField ? (
        <ParticipantSheet
          title={t(`payment.${choosingField}`)}
          roster={ledger}
          value={parties[choosingField]}
          onSelect={(id) => setValue(choosingField, id)}
          onClose={() => setChoosingField(null)}
        />
      ) : null}
    </>
  );
}
