import { useState, useTransition } from 'react';
import { type Problem, problemOf } from '../../api/problem';
import { useSession } from '../../api/use-session';
import { useLocale } from '../../i18n/languages';
import { useServices } from '../../ports/services';
import { deviceTimeZone } from '../account/use-account';

interface SignInFlow {
  isBusy: boolean;
  problem?: Problem;
  start: () => void;
  /** After `deletion_pending`: signs in to the same account, and calls its deletion off. */
  keepAccount: () => void;
  dismissProblem: () => void;
}

export function useSignIn(): SignInFlow {
  const { signIn } = useServices();
  const session = useSession();
  const locale = useLocale();
  const [isBusy, startTransition] = useTransition();
  const [failure, setFailure] = useState<{ problem: Problem; idToken?: string | null }>();

  function attempt(tokenToKeep?: string | null): void {
    setFailure(undefined);
    startTransition(async () => {
      let idToken = tokenToKeep;
      try {
        idToken ??= await signIn.requestIdToken();
        if (!idToken) return;
        const cancelDeletion = Boolean(tokenToKeep);
        await session.signIn({
          idToken,
          adult: true,
          locale,
          timeZone: deviceTimeZone(),
          cancelDeletion,
        });
      } catch (error) {
        setFailure({ problem: idToken ? problemOf(error) : 'sign_in_rejected', idToken });
      }
    });
  }

  return {
    isBusy,
    problem: failure?.problem,
    start: () => attempt(),
    keepAccount: () => attempt(failure?.idToken),
    dismissProblem: () => setFailure(undefined),
  };
}
