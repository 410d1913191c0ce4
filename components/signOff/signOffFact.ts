import { router } from 'expo-router';
import type { Office } from '@/domain/records/directory';
import { t } from '@/i18n';
import { dayLabel } from '@/lib/labels/format';
import type { Fact } from '../ui/Facts';

export const signOffFact = ({ id, signOff }: Office, leadsOn: boolean): Fact => ({
  label: t('reports.signOff.through'),
  value: signOff ? dayLabel(signOff.through) : t('reports.signOff.never'),
  onPress: leadsOn ? () => router.navigate(`/offices/${id}/sign-off`) : undefined,
});
