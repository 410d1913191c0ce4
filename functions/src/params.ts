import { defineInt, defineSecret, defineString } from 'firebase-functions/params';

export const region = defineString('REGION', {
  default: 'us-central1',
  description: 'Where the functions run. Choose the region of your Firestore database.',
});

export const timeZone = defineString('TIME_ZONE', {
  default: 'UTC',
  description: 'The IANA time zone in which days are cut. It is fixed from the first account on.',
});

export const warmInstances = defineInt('WARM_INSTANCES', {
  default: 0,
  description: 'Instances kept warm for postings and Status. They are billed while idle.',
});

export const feedSecret = defineSecret('FEED_SECRET');
