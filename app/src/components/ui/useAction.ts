import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { showToast } from './toast';
import { describeError } from '../../i18n/describeError';

export interface Action<Arguments extends unknown[]> {
  /** Does nothing while the action is running. */
  run(...args: Arguments): Promise<void>;
  isRunning: boolean;
  errorMessage: string | null;
}

/** Tracks an asynchronous user action. With `errorDisplay` "toast", a failure is shown without a form to hold it. */
export function useAction<Arguments extends unknown[]>(
  perform: (...args: Arguments) => Promise<unknown>,
  errorDisplay: 'inline' | 'toast' = 'inline',
): Action<Arguments> {
  const { t } = useTranslation();
  const [state, setState] = useState({ isRunning: false, errorMessage: null as string | null });
  // State updates are deferred, so only a ref stops a second tap in the same frame.
  const isRunningRef = useRef(false);

  async function run(...args: Arguments): Promise<void> {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    setState({ isRunning: true, errorMessage: null });
    const errorMessage = await perform(...args).then(
      () => null,
      (error: unknown) => describeError(t, error),
    );
    isRunningRef.current = false;
    setState({ isRunning: false, errorMessage });
    if (errorMessage && errorDisplay === 'toast') showToast({ message: errorMessage, tone: 'bad' });
  }

  return { ...state, run };
}
