import { type ReactNode, useState } from 'react';
import { EmptyPanel, Screen, Segments } from '@/components/ui';
import { useRecords } from '@/hooks/useRecords';
import { MessageList } from './MessageList';
import { SettleButtons } from './SettleButtons';

const VIEWS = { all: 'All', failed: 'Not delivered' };

export function SentMail({ first }: { first: keyof typeof VIEWS }): ReactNode {
  const [view, setView] = useState(first);
  const failed = useRecords('messages', { state: 'failed' });
  return (
    <Screen
      title="Sent mail"
      back="/settings/messages"
      wide
      fixed
      footer={view === 'failed' && failed.length > 0 && <SettleButtons messages={failed} />}
    >
      <Segments<typeof first> options={VIEWS} value={view} onChange={setView} className="desk:w-80" />
      {view === 'failed' ? (
        <MessageList
          filters={{ state: 'failed' }}
          empty={
            <EmptyPanel
              icon="checkmark-done-outline"
              title="All caught up"
              detail="No undelivered mail is waiting for you."
            />
          }
        />
      ) : (
        <MessageList
          filters={{}}
          empty={
            <EmptyPanel
              icon="paper-plane-outline"
              title="No mail yet"
              detail="Invoices that you email, and the messages that you turn on in Settings, are listed here."
            />
          }
        />
      )}
    </Screen>
  );
}
