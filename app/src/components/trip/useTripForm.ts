import { zodResolver } from '@hookform/resolvers/zod';
import type { CategoryKey, TripFields } from '@waypurse/core/ledger/types';
import { type ReactElement, useState } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';

import { useI18n } from '../../i18n/useI18n';
import { createTripDraft, createTripDraftSchema, type TripDraft } from '../../services/tripDraft';
import { useAction } from '../ui/useAction';
import { useDiscardGuard } from '../ui/useDiscardGuard';

export type TripForm = UseFormReturn<TripDraft, unknown, TripFields>;

interface TripFormOptions<Saved> {
  initialTrip: TripFields;
  suggestedCategories?: readonly CategoryKey[];
  /** Without changes an existing trip is left alone, or the save would undo someone else's newer edit. */
  saveTrip(fields: TripFields, hasChanges: boolean): Promise<Saved>;
  onSaved(saved: Saved): void;
}

interface TripFormController {
  form: TripForm;
  discardSheet: ReactElement | null;
  errorMessage: string | null;
  submitForm(): void;
}

export function useTripForm<Saved>({
  initialTrip,
  suggestedCategories,
  saveTrip,
  onSaved,
}: TripFormOptions<Saved>): TripFormController {
  const { t, format } = useI18n();
  const [defaultValues] = useState(() => createTripDraft(initialTrip, format, suggestedCategories));
  const form = useForm({ resolver: zodResolver(createTripDraftSchema(format.decimalMark)), defaultValues });
  const { isDirty, errors } = form.formState;
  const { discardSheet, saveAndLeave } = useDiscardGuard(isDirty);
  const save = useAction(
    form.handleSubmit((fields) => saveAndLeave(() => saveTrip(fields, isDirty), onSaved)),
  );

  // The invalid field may be scrolled out of view, so the footer points to it.
  const errorMessage = Object.keys(errors).length > 0 ? t('error.checkFields') : save.errorMessage;
  return { form, discardSheet, errorMessage, submitForm: () => void save.run() };
}
