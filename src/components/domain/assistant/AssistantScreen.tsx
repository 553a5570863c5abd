import { type ReactNode, useRef, useState } from 'react';
import { ScrollView } from 'react-native';
import { Button, EmptyPanel, LoadNotice, Notice, Screen, Text, View } from '@/components/ui';
import { useList } from '@/hooks/useFetched';
import { useToday } from '@/hooks/useNow';
import { useFormat } from '@/hooks/useSession';
import { Composer } from './Composer';
import { Reply } from './Reply';
import { useQuestion } from './useQuestion';

const SHOWN_AT_ONCE = 20;

function Prompt({ text }: { text: string }): ReactNode {
  return (
    <View className="max-w-[85%] self-end rounded-metric bg-blue px-3.5 py-2.5">
      <Text ink="white" selectable>
        {text}
      </Text>
    </View>
  );
}

export function AssistantScreen(): ReactNode {
  const format = useFormat();
  const today = useToday();
  const history = useList('assistantMessages', {}, { paged: true });
  const question = useQuestion();
  const [shown, setShown] = useState(SHOWN_AT_ONCE);
  const messages = history.records.slice(0, shown).reverse();

  const scroller = useRef<ScrollView>(null);
  const followed = useRef('');
  /** Goes to the end when something is added there, but not when earlier messages are added above. */
  function follow(): void {
    const latest = `${messages.at(-1)?.id} ${question.waitingFor} ${question.problem}`;
    if (followed.current !== latest) scroller.current?.scrollToEnd({ animated: false });
    followed.current = latest;
  }

  function showEarlier(): void {
    setShown(shown + SHOWN_AT_ONCE);
    if (history.records.length < shown + SHOWN_AT_ONCE) history.loadMore();
  }

  return (
    <Screen
      title="Assistant"
      subtitle="Drafts are never sent for you"
      back="/more"
      fixed
      footer={<Composer question={question} />}
    >
      <ScrollView ref={scroller} onContentSizeChange={follow} contentContainerClassName="gap-2.5 pb-4">
        {history.state !== 'offline' && <LoadNotice of={history} />}
        {(history.records.length > shown || history.hasMore) && (
          <Button kind="plain" label="Show earlier messages" onPress={showEarlier} />
        )}
        {messages.length === 0 && history.state !== 'loading' && !question.waitingFor && (
          <EmptyPanel
            icon="sparkles-outline"
            title="Ask about your business"
            detail="The assistant is given totals and counts, and for a follow-up that customer's name and history. It never sees contact details or notes."
          />
        )}
        {messages.map(({ id, prompt, response, createdAt }) => (
          <View key={id} className="gap-2.5">
            <Text variant="fine" ink="grey" className="pt-2 text-center">
              {format.moment(createdAt, today)}
            </Text>
            <Prompt text={prompt} />
            <Reply text={response} />
          </View>
        ))}
        {question.waitingFor ? (
          <>
            <Prompt text={question.waitingFor} />
            <Notice tone="blue" icon="sparkles" title="Working on it…" />
          </>
        ) : null}
        <Notice tone="red" title={question.problem}>
          <Button kind="secondary" label="Try again" onPress={() => question.ask(question.draft)} />
        </Notice>
      </ScrollView>
    </Screen>
  );
}
