import type { i18n } from 'i18next';
import { type ReactElement, useEffect, useState } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { I18nextProvider } from 'react-i18next';
import { AccountCache } from '../api/AccountCache';
import { followDeviceState } from '../api/connectivity';
import { createSession } from '../api/session';
import { createTransport } from '../api/transport';
import { SessionContext, useUserId } from '../api/use-session';
import { SignInScreen } from '../features/sign-in/SignInScreen';
import { restoreTranslator } from '../i18n/restore-translator';
import { type Services, ServicesContext } from '../ports/services';
import { CrashFallback, CrashGuard } from './CrashGuard';
import { Look } from './Look';
import { Navigator } from './Navigator';

function Gate(): ReactElement | null {
  const userId = useUserId();
  if (userId === undefined) return null;
  if (userId === null) return <SignInScreen />;
  return (
    <AccountCache key={userId} userId={userId}>
      <CrashGuard>
        <Navigator />
      </CrashGuard>
    </AccountCache>
  );
}

export function App({ services }: { services: Services }): ReactElement {
  const [session] = useState(() =>
    createSession(createTransport(services.apiUrl), services.tokenStore),
  );
  const [translator, setTranslator] = useState<i18n>();

  useEffect(() => {
    followDeviceState();
    void session.restore();
    void restoreTranslator().then(setTranslator);
  }, [session]);

  return (
    <ServicesContext value={services}>
      <SessionContext value={session}>
        <Look>
          {translator && (
            <I18nextProvider i18n={translator}>
              <ErrorBoundary FallbackComponent={CrashFallback}>
                <Gate />
              </ErrorBoundary>
            </I18nextProvider>
          )}
        </Look>
      </SessionContext>
    </ServicesContext>
  );
}
