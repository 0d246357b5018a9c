import { LIMITS } from '@waypurse/core/limits';
import { type ReactElement, useState } from 'react';

import { useI18n } from '../../i18n/useI18n';
import { Button } from '../ui/Button';
import { Sheet } from '../ui/Sheet';
import { TextField } from '../ui/TextField';

interface NoteSheetProps {
  note: string;
  onChange(note: string): void;
  onClose(): void;
}

function NoteInput({ note: initialNote, onChange }: NoteSheetProps): ReactElement {
  const { t } = useI18n();
  const [note, setNote] = useState(initialNote);
  const excessLength = note.trim().length - LIMITS.noteLength;

  function changeNote(text: string): void {
    setNote(text);
    onChange(text);
  }

  // The input has no maxLength, which would silently cut pasted text.
  return (
    <TextField
      label={t('field.note')}
      isLabelHidden
      multiline
      autoFocus
      placeholder={t('expense.noteHint')}
      error={excessLength > 0 ? t('expense.noteTooLong', { count: excessLength }) : undefined}
      value={note}
      onChangeText={changeNote}
    />
  );
}

export function NoteSheet(props: NoteSheetProps): ReactElement {
  const { t } = useI18n();
  return (
    <Sheet title={t('field.note')} onClose={props.onClose}>
      <NoteInput {...props} />
      <Button label={t('common.done')} onPress={props.onClose} />
    </Sheet>
  );
}
