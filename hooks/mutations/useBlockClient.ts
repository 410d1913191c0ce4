import { hasBlock } from '@/domain/blocks';
import type { Client } from '@/domain/records/directory';
import { accountSchema } from '@/domain/schemas/directory';
import { reasonBeside, type ClientBlock } from '@/lib/forms/blocks';
import { accountsOfClient } from '@/lib/lists/directory';
import { useServices } from '../session/useServices';
import { useCommand } from './useCommand';

/** Saves each account that lacks one of the blocks, so trying again finishes the work. Counts them all. */
export function useBlockClient() {
  const { database } = useServices();
  const save = useCommand('saveAccount');
  return async (client: Client, { blocks: added, blockReason: reason }: ClientBlock) => {
    const accounts = await database.fetch(accountsOfClient(client));
    for (const account of accounts) {
      if (added.every((block) => hasBlock(account, block))) continue;
      const blocks = [...(account.blocks ?? []), ...added];
      const blockReason = reasonBeside(account.blockReason, reason);
      await save(accountSchema.parse({ ...account, blocks, blockReason }));
    }
    return accounts.length;
  };
}
