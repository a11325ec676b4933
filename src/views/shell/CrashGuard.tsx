import type { ReactNode } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { t } from '@i18n/translate';
import { DeadEnd, Screen } from '@ui';

export function CrashGuard({
  title,
  children,
}: {
  title: string;
  children: ReactNode;
}) {
  return (
    <ErrorBoundary
      fallbackRender={({ resetErrorBoundary }) => (
        <Screen title={title}>
          <DeadEnd
            kind="crashed"
            action={{
              label: t('common.retry'),
              icon: 'retry',
              onPress: resetErrorBoundary,
            }}
          />
        </Screen>
      )}
    >
      {children}
    </ErrorBoundary>
  );
}
