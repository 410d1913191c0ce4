import { execFileSync } from 'node:child_process';
import { XML } from 'expo/config-plugins';
import { expect, test } from 'vitest';

test('Android neither backs up the app’s storage nor moves it to a new phone', async () => {
  const config = JSON.parse(
    execFileSync('npx', ['expo', 'config', '--type', 'introspect', '--json']),
  );
  const [{ $: application }] = config._internal.modResults.android.manifest.manifest.application;
  expect(application).toMatchObject({
    'android:allowBackup': 'false',
    'android:dataExtractionRules': expect.stringMatching(/^@xml\//),
  });

  const resource = application['android:dataExtractionRules'].slice(1);
  const { 'data-extraction-rules': rules } = await XML.readXMLAsync({
    path: `node_modules/expo-secure-store/android/src/main/res/${resource}.xml`,
  });
  // Only what is included leaves the phone: so not AsyncStorage's database, and no file.
  const preferencesOnly = {
    include: [{ $: { domain: 'sharedpref', path: '.' } }],
    exclude: [{ $: { domain: 'sharedpref', path: 'SecureStore' } }],
  };
  expect(rules).toEqual({
    'cloud-backup': [preferencesOnly],
    'device-transfer': [preferencesOnly],
  });
});
