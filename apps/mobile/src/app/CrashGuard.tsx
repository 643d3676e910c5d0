import { onlineManager, useQueryClient } from '@tanstack/react-query';
import type { ReactElement, ReactNode } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { EmptyState } from '../ui/EmptyState';
import { layout } from '../ui/layout';

export function CrashFallback({ resetErrorBoundary }: FallbackProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View role="main" style={[layout.fill, layout.centred]}>
      <EmptyState
        icon="whistle-outline"
        title={t('crash.title')}
        hint={t('crash.hint')}
        action={{ label: t('crash.action'), onPress: () => resetErrorBoundary() }}
      />
    </View>
  );
}

/** Shows a way back instead of a blank app. */
export function CrashGuard({
  onLeave,
  children,
}: {
  onLeave?: () => void;
  children: ReactNode;
}): ReactElement {
  const client = useQueryClient();

  function recoverFromCrash(): void {
    // Cached data may have caused the error, but offline it is the only copy.
    if (onlineManager.isOnline()) void client.resetQueries();
    onLeave?.();
  }

  return (
    <ErrorBoundary FallbackComponent={CrashFallback} onReset={recoverFromCrash}>
      {children}
    </ErrorBoundary>
  );
}
