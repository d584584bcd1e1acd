import { CodedError } from '@freguesia/domain/codedError';
import { onAuthStateChanged, signInWithCustomToken, signOut, type Auth } from 'firebase/auth';
import { runWithTimeout } from '../lib/runWithTimeout';
import type { AuthService } from '../lib/services';

const SIGN_IN_TIMEOUT_MS = 20_000;

export function createFirebaseAuth(auth: Auth): AuthService {
  return {
    async signInWithToken(token) {
      try {
        const { user } = await runWithTimeout(signInWithCustomToken(auth, token), SIGN_IN_TIMEOUT_MS);
        return user.uid;
      } catch (error) {
        throw new CodedError('unreachable', `signInWithCustomToken failed: ${String(error)}`);
      }
    },
    signOut: () => signOut(auth),
    subscribe: (listener) => onAuthStateChanged(auth, (user) => listener(user?.uid ?? null)),
  };
}
