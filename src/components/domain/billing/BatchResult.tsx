import { type Href, router } from 'expo-router';
import type { ReactNode } from 'react';
import {
  Button,
  Hero,
  HeroProgress,
  type IconName,
  Notice,
  Row,
  RowCard,
  Screen,
  Text,
} from '@/components/ui';
import { type Standing, standingOf } from '@/domain/billing/outcomes';
import { totalOf } from '@/domain/billing/proposals';
import { plural } from '@/domain/text/words';
import { useTable } from '@/hooks/useRecords';
import { useFormat } from '@/hooks/useSession';
import type { Tone } from '@/theme/tones';
import { goBack } from '@/utils/goBack';
import { type BatchRun, isRunning } from './useBatchRun';

interface Wording {
  words: string;
  detail: string;
  icon: IconName;
  tone: Tone;
  fix?: Href;
}

/** What is still open comes first. */
const RESULTS: Record<Standing, Wording> = {
  held: {
    words: 'kept as a draft',
    detail: 'Record the money that the crew reported.',
    icon: 'cash-outline',
    tone: 'amber',
    fix: '/payments/review',
  },
  not_delivered: {
    words: 'not delivered',
    detail: 'Text, print or email each of them.',
    icon: 'print-outline',
    tone: 'amber',
    fix: '/invoices/not-delivered',
  },
  changed: {
    words: 'changed since your review',
    detail: 'Nothing was billed for those.',
    icon: 'refresh-outline',
    tone: 'amber',
  },
  mailed: {
    words: 'on the way by email',
    detail: 'Any that is refused shows under Not delivered.',
    icon: 'mail-outline',
    tone: 'green',
  },
  paid: {
    words: 'paid at the visit',
    detail: 'No email, and nothing to ask for.',
    icon: 'cash-outline',
    tone: 'green',
  },
  dealt_with: {
    words: 'dealt with since',
    detail: 'Nothing is left to do.',
    icon: 'checkmark-done-outline',
    tone: 'green',
  },
  already_billed: {
    words: 'billed meanwhile',
    detail: 'Skipped, so that no visit is billed twice.',
    icon: 'checkmark-done-outline',
    tone: 'grey',
  },
};

export function BatchResult({ run, onReview }: { run: BatchRun; onReview(): void }): ReactNode {
  const { money } = useFormat();
  const { total, outcomes, problem } = run;
  const made = outcomes.flatMap(({ invoice }) => invoice ?? []);
  const numbers = [...new Set([made[0]?.number, made.at(-1)?.number])].join(' to ');
  const invoices = useTable('invoices');
  const standings = outcomes.map((outcome) => standingOf(outcome, invoices.get(outcome.invoice?.id ?? '')));
  const running = isRunning(run);
  return (
    <Screen
      title="Invoice visits"
      back="/invoices"
      footer={
        !running && (
          <>
            <Button label="Done" onPress={() => goBack('/invoices')} />
            <Button kind="plain" label="See what is still unbilled" onPress={onReview} />
          </>
        )
      }
    >
      <Hero>
        <Text variant="value" ink="white" aria-live="polite">
          {running
            ? `Creating invoices · ${outcomes.length} of ${total}`
            : `${plural(made.length, 'invoice')} created`}
        </Text>
        <Text variant="heroFigure" ink="white">
          {money(totalOf(made))}
        </Text>
        <HeroProgress fraction={outcomes.length / total} label="Progress" />
        <Text variant="small" ink="white">
          {numbers}
        </Text>
      </Hero>
      <Notice
        tone="red"
        title={problem && `Stopped after ${outcomes.length} of ${total}`}
        detail={`${problem} Going on later bills nothing twice.`}
      />
      {outcomes.length > 0 && (
        <RowCard>
          {Object.entries(RESULTS).map(([name, { words, fix, ...look }]) => {
            const count = standings.filter((standing) => standing === name).length;
            return (
              count > 0 && (
                <Row
                  key={name}
                  title={`${count} ${words}`}
                  {...look}
                  onPress={fix ? () => router.push(fix) : undefined}
                />
              )
            );
          })}
        </RowCard>
      )}
    </Screen>
  );
}
