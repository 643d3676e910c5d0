import { useQueryClient } from '@tanstack/react-query';
import type { ReactElement, ReactNode } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { EmptyState } from '../ui/EmptyState';
import { layout } from '../ui/layout';

function Crashed({ resetErrorBoundary }: FallbackProps): ReactElement {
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

/** Shows a way back instead of a blank app. Saved data may be what broke it, so that is fetched anew. */
export function CrashGuard({
  onLeave,
  children,
}: {
  onLeave?: () => void;
  children: ReactNode;
}): ReactElement {
  const client = useQueryClient();

  function recover(): void {
    void client.resetQueries();
    onLeave?.();
  }

  return (
    <ErrorBoundary FallbackComponent={Crashed} onReset={recover}>
      {children}
    </ErrorBoundary>
  );
}
