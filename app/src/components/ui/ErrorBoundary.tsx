import type { ReactElement, ReactNode } from 'react';
import { ErrorBoundary as ReactErrorBoundary, type FallbackProps } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';

import { Button } from './Button';
import { EmptyState } from './EmptyState';

function ErrorFallback({ resetErrorBoundary }: FallbackProps): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyState icon="construct" title={t('error.crashTitle')} message={t('error.crashMessage')}>
      <Button label={t('common.tryAgain')} onPress={() => resetErrorBoundary()} />
    </EmptyState>
  );
}

export function ErrorBoundary({ children }: { children: ReactNode }): ReactElement {
  return <ReactErrorBoundary FallbackComponent={ErrorFallback}>{children}</ReactErrorBoundary>;
}

/** A navigator's `screenLayout` that gives each screen its own boundary. */
export function renderWithErrorBoundary({ children }: { children: ReactNode }): ReactElement {
  return <ErrorBoundary>{children}</ErrorBoundary>;
}
