import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { LongCard, Row, Section } from '@/components/ui';
import { plural } from '@/domain/text/words';
import { useDesk } from '@/hooks/useDesk';
import { NEED_KINDS, type NeedKind, NEEDS, needTitle } from './needs';
import { type Matter, useNeeds } from './useNeeds';

const MOST_NAMED = 2;

function summaryOf(matters: Matter[]): string {
  if (matters.length === 1) return [matters[0].name, matters[0].detail()].filter(Boolean).join(' · ');
  const names = [...new Set(matters.map(({ name }) => name))];
  const others = names.length - MOST_NAMED;
  return names.slice(0, MOST_NAMED).join(', ') + (others > 0 ? ` and ${plural(others, 'other')}` : '');
}

/** A row for each kind of thing that waits. One thing opens at once, and several as a list. */
export function NeedsYou(): ReactNode {
  const desk = useDesk();
  const needs = useNeeds();
  const kinds = NEED_KINDS.filter((kind) => needs[kind].length > 0);

  function rowFor(kind: NeedKind): ReactNode {
    const matters = needs[kind];
    const { icon, tone, list = `/needs/${kind}` } = NEEDS[kind];
    return (
      <Row
        key={kind}
        icon={icon}
        tone={tone}
        title={needTitle(kind, matters.length)}
        detail={summaryOf(matters)}
        onPress={() => router.navigate(matters.length === 1 ? matters[0].href : list)}
      />
    );
  }

  return (
    <Section title="Needs you">
      <LongCard items={kinds} row={rowFor} atFirst={desk ? NEED_KINDS.length : 5}>
        {kinds.length === 0 && (
          <Row
            icon="checkmark-done-outline"
            tone="green"
            title="All caught up"
            detail="Nothing is waiting for you."
          />
        )}
      </LongCard>
    </Section>
  );
}
