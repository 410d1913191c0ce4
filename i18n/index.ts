// Hermes has no Intl.PluralRules, which i18next needs for `_one` and `_other`.
import 'intl-pluralrules';
import { createInstance } from 'i18next';
import { account } from './en/account';
import { approvals } from './en/approvals';
import { common } from './en/common';
import { controls } from './en/controls';
import { directory } from './en/directory';
import { files } from './en/files';
import { find } from './en/find';
import { imports } from './en/imports';
import { log } from './en/log';
import { notes } from './en/notes';
import { posting } from './en/posting';
import { problems } from './en/problems';
import { quotes } from './en/quotes';
import { reports } from './en/reports';
import { risk } from './en/risk';
import { serverLink } from './en/serverLink';
import { session } from './en/session';
import { settings } from './en/settings';
import { status } from './en/status';
import { terms } from './en/terms';
import { trust } from './en/trust';
import { grouped } from './grouped';

const translation = {
  account,
  approvals,
  common,
  controls,
  directory,
  files,
  find,
  imports,
  log,
  notes,
  posting,
  problems,
  quotes,
  reports,
  risk,
  serverLink,
  session,
  settings,
  status,
  terms,
  trust,
};

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof translation };
  }
}

const i18n = createInstance();
void i18n.init({
  lng: 'en',
  resources: { en: { translation } },
  initAsync: false,
  showSupportNotice: false,
  // React Native draws text as text. Whatever builds HTML escapes for itself.
  interpolation: { escapeValue: false },
});
i18n.services.formatter?.add('number', grouped);

export const { t } = i18n;
