import { startApp, startUnconfigured } from '@/components/shell/startApp';
import { createServices } from '@/services';
import { readConfig } from '@/services/config';
import { openFirebase, securePersistence } from '@/services/firebase/open';
import { phone, secureStorage } from '@/services/phone';

const config = readConfig();

if ('missing' in config) startUnconfigured(config.missing);
else {
  const firebase = openFirebase(config, securePersistence(secureStorage));
  startApp(createServices(firebase, phone, secureStorage));
}
