import type { SignIn } from '@fmp/mobile/src/ports/sign-in';
import { ask } from './StandInDialogs';

/** Plays Google's account chooser. The token is really signed, and the server really checks it. */
export function signInStandIn(controlsUrl: string): SignIn {
  return {
    async requestIdToken() {
      const account = await ask('Choose an account', {
        new: 'New Free account',
        free: 'Returning Free account',
        trial: 'Trial account',
        premium: 'Premium account',
        vip: 'VIP account',
        fail: 'Make sign-in fail',
        cancel: 'Cancel',
      });
      if (account === 'cancel') return null;
      if (account === 'fail') throw new Error('Sign-in failed on request');
      const response = await fetch(`${controlsUrl}/id-token/${account}`, { method: 'POST' });
      return response.text();
    },
  };
}
