import { initializeApp, type FirebaseOptions } from 'firebase/app';
import { initializeAuth, type Auth } from 'firebase/auth';
import { getFirestore, type Firestore } from 'firebase/firestore';
import { getFunctions, type Functions } from 'firebase/functions';

import { FUNCTIONS_REGION } from '@domain/region';

import { createAuthPersistence } from './authPersistence';

export interface FirebaseClient {
  auth: Auth;
  firestore: Firestore;
  functions: Functions;
}

export function initializeFirebase(options: FirebaseOptions): FirebaseClient {
  const app = initializeApp(options);
  return {
    auth: initializeAuth(app, { persistence: createAuthPersistence() }),
    firestore: getFirestore(app),
    functions: getFunctions(app, FUNCTIONS_REGION),
  };
}
