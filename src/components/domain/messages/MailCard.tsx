import type { ReactNode } from 'react';
import { Card, Rule, Text } from '@/components/ui';
import { useBusiness } from '@/hooks/useSession';

/** A mail as its recipient reads it. */
export function MailCard({ subject, text, to }: { subject: string; text: string; to?: string }): ReactNode {
  const { name } = useBusiness();
  return (
    <Card look="soft">
      <Text variant="strong" selectable>
        {subject}
      </Text>
      <Text variant="small" ink="muted" selectable>
        From {name}
        {to && ` to ${to}`}
      </Text>
      <Rule />
      <Text selectable>{text}</Text>
    </Card>
  );
}
