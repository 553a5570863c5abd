import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import {
  Button,
  Card,
  Hero,
  HeroProgress,
  Icon,
  Notice,
  PeriodSwitch,
  Row,
  RowCard,
  Screen,
  Section,
  Text,
  View,
} from '@/components/ui';
import { addMonths, type DayRange, monthOf } from '@/domain/calendar/days';
import { firstOpenDay } from '@/domain/payroll/periods';
import { monthToClose } from '@/domain/reports/monthEnd';
import { plural } from '@/domain/text/words';
import { periodName } from '@/domain/time/periods';
import { useAsked } from '@/hooks/useAsked';
import { useToday } from '@/hooks/useNow';
import { useBusiness, useFormat } from '@/hooks/useSession';
import { monthEndEndpoint, type OpenItems } from '@contracts/reports';
import type { Day } from '@contracts/stored';
import { AskedNotice } from '../AskedNotice';
import { CLOSING_STEPS } from './closingSteps';
import { ExportList } from './ExportList';

function Checklist({ open, month }: { open: OpenItems; month: DayRange }): ReactNode {
  const { payroll } = useBusiness();
  const isOver = useToday() > month.to;
  const days = { lastDay: month.to, firstUnpaidDay: payroll ? firstOpenDay(payroll) : undefined };
  const steps = (Object.keys(CLOSING_STEPS) as (keyof OpenItems)[])
    .filter((name) => payroll || name !== 'payPeriods')
    .map((name) => {
      const step = CLOSING_STEPS[name];
      const look = { icon: step.icon, title: plural(open[name], ...step.open), detail: step.why };
      return { ...step, name, look, go: () => router.push(step.href(days)) };
    });
  const done = steps.filter(({ name }) => open[name] === 0);
  const [next, ...later] = steps.filter(({ name }) => open[name] > 0);

  return (
    <>
      <Hero>
        <Text variant="display" ink="white" aria-live="polite">
          {next
            ? `${plural(later.length + 1, 'step')} to go`
            : isOver
              ? 'Ready to export'
              : 'Nothing open so far'}
        </Text>
        <HeroProgress fraction={done.length / steps.length} label="Steps done" />
        <Text variant="small" ink="white">
          {done.length} of {steps.length} done, earlier months included
        </Text>
      </Hero>
      {next && (
        <Section title="Still open">
          <Card look="next">
            <Row {...next.look} tone="amber" />
            <Button label={next.fix} onPress={next.go} />
          </Card>
          {later.length > 0 && (
            <RowCard>
              {later.map(({ name, look, go }) => (
                <Row key={name} {...look} tone="amber" onPress={go} />
              ))}
            </RowCard>
          )}
        </Section>
      )}
      {done.length > 0 && (
        <Section title="Done">
          <Card>
            {done.map(({ name, done: words }) => (
              <View key={name} className="flex-row items-center gap-2">
                <Icon name="checkmark-circle" ink="green" />
                <Text className="flex-1">{words}</Text>
              </View>
            ))}
          </Card>
        </Section>
      )}
    </>
  );
}

export function CloseMonth({ day }: { day?: Day }): ReactNode {
  const format = useFormat();
  const today = useToday();
  const [month, setMonth] = useState(day ? monthOf(day) : monthToClose(today));
  const asked = useAsked(monthEndEndpoint, { day: month.from });
  const { open, waiting = 0 } = asked.answer ?? {};

  return (
    <Screen title="Close the month" back="/reports">
      <PeriodSwitch
        title={format.month(month.from)}
        detail={periodName(month, 'month', today)}
        unit="month"
        onStep={(direction) => setMonth(monthOf(addMonths(month.from, direction)))}
      />
      <AskedNotice of={asked} />
      {open && <Checklist open={open} month={month} />}
      {waiting > 0 && (
        <Notice
          tone="blue"
          title={`${plural(waiting, 'visit')} of monthly customers`}
          detail="Their invoices can be made once the month is over."
        />
      )}
      {asked.state !== 'loading' && <ExportList range={month} />}
    </Screen>
  );
}
