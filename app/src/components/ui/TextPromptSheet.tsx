import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement, ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { Button } from './Button';
import { FormTextField } from './FormTextField';
import { ErrorNotice } from './Notice';
import { Sheet } from './Sheet';
import type { TextFieldProps } from './TextField';
import { useAction } from './useAction';

interface TextPromptSheetProps {
  title: string;
  submitLabel: string;
  field: TextFieldProps;
  schema: z.ZodType<string, string>;
  initialText?: string;
  /** A failure is shown in the sheet, which keeps its text. */
  onSubmit(value: string): Promise<unknown>;
  onClose(): void;
  /** Further actions under the button. */
  children?: ReactNode;
}

/** A sheet that asks for one validated line of text. */
export function TextPromptSheet({
  title,
  submitLabel,
  field,
  schema,
  initialText = '',
  onSubmit,
  onClose,
  children,
}: TextPromptSheetProps): ReactElement {
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(z.object({ text: schema })),
    defaultValues: { text: initialText },
  });
  const submission = useAction(handleSubmit(({ text }) => onSubmit(text)));
  return (
    <Sheet title={title} onClose={onClose}>
      <FormTextField
        control={control}
        name="text"
        autoFocus
        returnKeyType="done"
        onSubmitEditing={() => submission.run()}
        {...field}
      />
      <ErrorNotice message={submission.errorMessage} />
      <Button label={submitLabel} isBusy={submission.isRunning} onPress={submission.run} />
      {children}
    </Sheet>
  );
}
