import { GoogleSignin } from '@react-native-google-signin/google-signin';
import type { SignIn } from '../ports/sign-in';

export function googleSignIn(clientIds: { webClientId: string; iosClientId: string }): SignIn {
  GoogleSignin.configure(clientIds);
  return {
    async requestIdToken() {
      await GoogleSignin.hasPlayServices();
      // Otherwise Google silently picks the last account, which may be someone else's.
      await GoogleSignin.signOut();
      const response = await GoogleSignin.signIn();
      if (response.type === 'cancelled') return null;
      if (!response.data.idToken)
        throw new Error('Google returned no ID token: check webClientId in app.json');
      return response.data.idToken;
    },
  };
}
