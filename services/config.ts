import type { FirebaseOptions } from 'firebase/app';

export interface AppConfig {
  firebase: FirebaseOptions;
  region: string;
}

/** Expo writes these into the bundle at build time, where it finds each one spelled out. */
export function readConfig(): AppConfig | { missing: string[] } {
  const required = {
    EXPO_PUBLIC_FIREBASE_API_KEY: process.env.EXPO_PUBLIC_FIREBASE_API_KEY?.trim(),
    EXPO_PUBLIC_FIREBASE_PROJECT_ID: process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID?.trim(),
  };
  const missing = Object.entries(required).flatMap(([name, value]) => (value ? [] : name));
  if (missing.length > 0) return { missing };
  return {
    firebase: {
      apiKey: required.EXPO_PUBLIC_FIREBASE_API_KEY,
      projectId: required.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
    },
    region: process.env.EXPO_PUBLIC_FUNCTIONS_REGION?.trim() || 'us-central1',
  };
}
