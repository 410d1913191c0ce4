import AsyncStorage from '@react-native-async-storage/async-storage';
import { initializeApp } from 'firebase/app';
import {
  getReactNativePersistence,
  initializeAuth,
  type Persistence,
  type ReactNativeAsyncStorage,
} from 'firebase/auth';
import { getFirestore } from 'firebase/firestore';
import { getFunctions } from 'firebase/functions';
import type { AppConfig } from '../config';
import { createSessionVault, type TextStore } from './sessionVault';

// The package's typings are the browser's, which leave this out.
declare module 'firebase/auth' {
  export function getReactNativePersistence(storage: ReactNativeAsyncStorage): Persistence;
}

export const securePersistence = (secure: TextStore): Persistence =>
  getReactNativePersistence(createSessionVault(secure, AsyncStorage));

export function openFirebase(config: AppConfig, persistence: Persistence) {
  const app = initializeApp(config.firebase);
  return {
    auth: initializeAuth(app, { persistence }),
    firestore: getFirestore(app),
    functions: getFunctions(app, config.region),
  };
}

export type Firebase = ReturnType<typeof openFirebase>;
