import { initializeApp, type FirebaseOptions } from 'firebase/app';
import { initializeAuth, type Auth } from 'firebase/auth';
import { authPersistence } from './authPersistence';

export function createFirebaseAuth(options: FirebaseOptions): Auth {
  return initializeAuth(initializeApp(options), { persistence: authPersistence });
}
