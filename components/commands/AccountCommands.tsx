import type { Account } from '@/domain/records/directory';
import { isCommand } from '@/domain/records/outbox';
import { useLiveList } from '@/hooks/live/useLive';
import { t } from '@/i18n';
import { Section } from '../ui/Section';
import { CommandRow } from './CommandRow';

const RECENT = 3;

/** The latest that were accepted. The unsent ones are with all else that waits. */
export function AccountCommands({ account }: { account: Account }) {
  const { id: accountId, officeId, serverLink } = account;
  const commands = useLiveList(
    {
      from: 'deliveries',
      where: { officeId, accountId, kind: 'command', state: 'accepted' },
      orderBy: [['createdAt', 'desc']],
      limit: RECENT,
    },
    { enabled: serverLink !== undefined },
  ).data;
  if (!commands?.length) return null;
  return (
    <Section title={t('serverLink.command.section')}>
      {commands.filter(isCommand).map((command) => (
        <CommandRow key={command.id} command={command} isOwnPage />
      ))}
    </Section>
  );
}
