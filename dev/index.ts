import '@expo/metro-runtime';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { browserLocalPersistence, connectAuthEmulator } from 'firebase/auth';
import { connectFirestoreEmulator } from 'firebase/firestore';
import { connectFunctionsEmulator } from 'firebase/functions';
import { Platform } from 'react-native';
import { startApp } from '@/components/shell/startApp';
import { createServices } from '@/services';
import { openFirebase, securePersistence } from '@/services/firebase/open';
import { phone, secureStorage } from '@/services/phone';
import { BACKEND, HOST, PORTS, REGION } from './settings';
import { browserPhone } from './standIns/browserPhone';
import './standIns/coveredScreens.css';

declare global {
  var offdeskBackend: typeof BACKEND | undefined;
}

const { projectId, tenantId, functionsPort } = globalThis.offdeskBackend ?? BACKEND;
const host = process.env.EXPO_PUBLIC_EMULATOR_HOST ?? HOST;
const inBrowser = Platform.OS === 'web';

const firebase = openFirebase(
  { firebase: { apiKey: 'dev', projectId }, region: REGION },
  inBrowser ? browserLocalPersistence : securePersistence(secureStorage),
);
firebase.auth.tenantId = tenantId;
connectAuthEmulator(firebase.auth, `http://${host}:${PORTS.auth}`, { disableWarnings: true });
connectFirestoreEmulator(firebase.firestore, host, PORTS.firestore);
connectFunctionsEmulator(firebase.functions, host, functionsPort);

// A browser has no keychain, so there the key lies beside what it seals.
startApp(
  inBrowser
    ? createServices(firebase, browserPhone, AsyncStorage)
    : createServices(firebase, phone, secureStorage),
);
