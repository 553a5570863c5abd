import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { Button, RowCard, Section, Text } from '@/components/ui';
import type { Ink } from '@/theme/tones';
import type { ImportReport, RowMessage } from '@contracts/imports';

const AT_FIRST = 5;
const AT_A_TIME = 100;

function Messages({ title, ink, messages }: { title: string; ink: Ink; messages: RowMessage[] }): ReactNode {
  const [drawn, setDrawn] = useState(AT_FIRST);
  if (messages.length === 0) return null;
  return (
    <Section title={title} aside={String(messages.length)}>
      <RowCard>
        {messages.slice(0, drawn).map(({ row, message }, index) => (
          <View key={`${row} ${index}`} className="gap-x-4 py-2.5 desk:flex-row">
            <Text variant="label" ink={ink} className="desk:min-w-18">
              Row {row}
            </Text>
            <Text variant="small" selectable className="desk:flex-1">
              {message}
            </Text>
          </View>
        ))}
      </RowCard>
      {messages.length > drawn && (
        <Button
          kind="plain"
          label={`Show ${Math.min(AT_A_TIME, messages.length - drawn)} more`}
          onPress={() => setDrawn(drawn + AT_A_TIME)}
        />
      )}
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
