import { router } from 'expo-router';
import type { Office } from '@/domain/records/directory';
import { t } from '@/i18n';
import { officeLabel } from '@/lib/labels/directory';
import type { Fact } from '../ui/Facts';

export const officeFact = (office: Office | undefined): Fact => ({
  label: t('terms.office'),
  value: office && officeLabel(office),
  onPress: office && (() => router.navigate(`/offices/${office.id}`)),
});
