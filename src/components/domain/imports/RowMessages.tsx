import type { ReactNode } from 'react';
import { LongCard, Section, Text, View } from '@/components/ui';
import type { Ink } from '@/theme/tones';
import type { ImportReport, RowMessage } from '@contracts/imports';

function Messages({ title, ink, messages }: { title: string; ink: Ink; messages: RowMessage[] }): ReactNode {
  if (messages.length === 0) return null;
  return (
    <Section title={title} aside={String(messages.length)}>
      <LongCard
        items={messages}
        atFirst={5}
        row={({ row, message }, index) => (
          <View key={`${row} ${index}`} className="gap-x-4 py-2.5 desk:flex-row">
            <Text variant="label" ink={ink} className="desk:min-w-18">
              Row {row}
            </Text>
            <Text variant="small" selectable className="desk:flex-1">
              {message}
            </Text>
          </View>
        )}
      />
    </Section>
  );
}

export function RowMessages({ report: { problems, remarks } }: { report: ImportReport }): ReactNode {
  return (
    <>
      <Messages title="Problems" ink="red" messages={problems} />
      <Messages title="Worth a look" ink="amber" messages={remarks} />
    </>
  );
}
