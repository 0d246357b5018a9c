import type { Session } from '@waypurse/core/wire/accounts';
import { Mutex } from 'async-mutex';
import { type ReactElement, type ReactNode, useEffect, useState } from 'react';
import { useErrorBoundary } from 'react-error-boundary';
import { AppState } from 'react-native';

import { usePlatform } from '../../platform/PlatformContext';
import { CurrentAccountContext } from '../../stores/accountHooks';
import { type Account, openAccountWithStore } from '../../stores/accountStore';
import { UserContext, useSession } from '../../stores/appStores';
import { LoadingState } from '../ui/EmptyState';

/** Orders opening and closing, so that a database file is never opened while it is still being closed. */
const lifecycleMutex = new Mutex();

/** Keeps the session's account open for `children`. */
export function AccountProvider({
  session: { token, user },
  children,
}: {
  session: Session;
  children: ReactNode;
}): ReactElement {
  const platform = usePlatform();
  const endSession = useSession((state) => state.endSession);
  const { showBoundary } = useErrorBoundary();
  const [account, setAccount] = useState<Account | null>(null);

  useEffect(() => {
    const opening = lifecycleMutex.runExclusive(() =>
      openAccountWithStore(platform, user.id, token, () => void endSession('expired')),
    );
    opening.then(setAccount, showBoundary);
    return () => {
      void lifecycleMutex.runExclusive(async () => (await opening.catch(() => null))?.close());
    };
  }, [endSession, platform, showBoundary, token, user.id]);

  useEffect(() => {
    account?.resumeSync();
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') account?.resumeSync();
    });
    return () => subscription.remove();
  }, [account]);

  if (!account) return <LoadingState />;
  return (
    <CurrentAccountContext value={account}>
      <UserContext value={user}>{children}</UserContext>
    </CurrentAccountContext>
  );
}
