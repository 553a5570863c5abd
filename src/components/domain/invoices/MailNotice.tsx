import type { ReactNode } from 'react';
import { Notice } from '@/components/ui';
import { useToday } from '@/hooks/useNow';
import { useFormat } from '@/hooks/useSession';
import type { Invoice } from '@contracts/invoices';

const MAIL_STATES = {
  queued: { tone: 'blue', icon: 'time', words: 'On its way to' },
  sent: { tone: 'green', icon: 'mail', words: 'Emailed to' },
  failed: { tone: 'red', icon: 'alert-circle', words: 'Could not be emailed to' },
} as const;

export function MailNotice({ mail }: Pick<Invoice, 'mail'>): ReactNode {
  const { moment } = useFormat();
  const today = useToday();
  if (!mail) return null;
  const { words, ...look } = MAIL_STATES[mail.state];
  const detail = mail.state === 'failed' ? 'Check the address, or share the link.' : moment(mail.at, today);
  return <Notice {...look} title={`${words} ${mail.to}`} detail={detail} />;
}
