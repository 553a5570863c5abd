import { useTable } from '@/hooks/useRecords';
import type { Message } from '@contracts/messages';

interface Shown {
  name: string;
  /** Their screen, if the device holds them. */
  href?: string;
}

export function useRecipient(): (message: Message) => Shown {
  const screens = Object.entries({
    '/customers': useTable('customers'),
    '/requests': useTable('requests'),
    '/settings/team': useTable('members'),
  });
  return ({ recipientId, mail }) => {
    for (const [path, table] of screens) {
      const recipient = table.get(recipientId);
      if (recipient) return { name: recipient.name, href: `${path}/${recipientId}` };
    }
    return { name: mail?.name ?? 'Deleted customer' };
  };
}
