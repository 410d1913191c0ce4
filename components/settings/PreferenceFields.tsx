import { seesOffice } from '@/domain/access';
import { REFRESH_CHOICES_SEC, THEME_CHOICES } from '@/domain/records/people';
import { useOffices } from '@/hooks/live/places';
import { usePreferenceSaver } from '@/hooks/mutations/usePreferenceSaver';
import { useDealer, usePreferences } from '@/hooks/session/useDealer';
import { useCanWrite } from '@/hooks/device/useConnection';
import { t } from '@/i18n';
import { officeChoice, type Choice } from '@/lib/forms/choices';
import { ChoicePicker } from '../forms/ChoicePicker';
import { Field } from '../ui/Field';
import { Segments } from '../ui/Segments';

const ALL_OFFICES: Choice = {
  value: '',
  label: t('terms.allOffices'),
  names: [t('terms.allOffices')],
};

const REFRESH_OPTIONS = REFRESH_CHOICES_SEC.map((value) => ({
  value,
  label: t('settings.seconds', { count: value }),
}));

const THEME_OPTIONS = THEME_CHOICES.map((value) => ({
  value,
  label: t(`settings.themes.${value}`),
}));

/** These follow the dealer from phone to phone, so changing one needs a connection. */
export function PreferenceFields() {
  const dealer = useDealer();
  const { defaultOfficeId, refreshSeconds, theme } = usePreferences();
  const save = usePreferenceSaver();
  const canWrite = useCanWrite();
  const offices = useOffices().data;
  const lockedBecause = canWrite ? undefined : t('settings.needsConnection');

  return (
    <>
      <ChoicePicker
        label={t('settings.defaultOffice')}
        hint={t('settings.defaultOfficeHint')}
        lockedBecause={lockedBecause}
        choices={[ALL_OFFICES, ...(offices ?? []).map(officeChoice)]}
        value={defaultOfficeId && seesOffice(dealer, defaultOfficeId) ? defaultOfficeId : ''}
        onChange={(id) => save({ defaultOfficeId: id || null })}
      />
      <Field
        label={t('settings.refresh')}
        hint={t('settings.refreshHint')}
        lockedBecause={lockedBecause}
      >
        <Segments
          label={t('settings.refresh')}
          options={REFRESH_OPTIONS}
          value={refreshSeconds}
          disabled={!canWrite}
          onChange={(seconds) => save({ refreshSeconds: seconds })}
        />
      </Field>
      <Field label={t('settings.theme')} lockedBecause={lockedBecause}>
        <Segments
          label={t('settings.theme')}
          options={THEME_OPTIONS}
          value={theme}
          disabled={!canWrite}
          onChange={(chosen) => save({ theme: chosen })}
        />
      </Field>
    </>
  );
}
