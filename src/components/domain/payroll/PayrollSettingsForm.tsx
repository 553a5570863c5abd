import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import {
  Button,
  ChoiceField,
  confirm,
  DateField,
  FieldRow,
  Notice,
  NumberField,
  SaveFooter,
  Screen,
  Section,
  SelectField,
  Text,
  toast,
} from '@/components/ui';
import { addDays, weekOf } from '@/domain/calendar/days';
import { approvedPart } from '@/domain/payroll/operations';
import { firstOpenDay, payPeriodOf, type Payroll } from '@/domain/payroll/periods';
import { USUAL_PAID_BREAK_MINUTES } from '@/domain/time/wages';
import { useAction } from '@/hooks/useAction';
import { useEditor } from '@/hooks/useEditor';
import { useToday } from '@/hooks/useNow';
import { useBusiness, useFormat, useWorkspace } from '@/hooks/useSession';
import { goBack } from '@/utils/goBack';
import * as field from '@contracts/fields';
import type { PayFrequency } from '@contracts/payroll';
import { WEEKDAY_OPTIONS } from '../settings/weekdayOptions';

const FREQUENCIES: { value: PayFrequency; label: string }[] = [
  { value: 'weekly', label: 'Every week' },
  { value: 'fortnightly', label: 'Every two weeks' },
  { value: 'twice_monthly', label: 'Twice a month' },
  { value: 'monthly', label: 'Every month' },
];

const TURN_OFF = {
  title: 'Turn payroll off?',
  message: 'Overtime is no longer added, and the clock offers no breaks. All hours stay.',
  action: 'Turn off',
};

interface Values {
  frequency: PayFrequency;
  startsOn: string;
  weekStartsOn: string;
  paidBreakMinutes: number;
  weeklyHours: number | null;
  dailyHours: number | null;
  times: number;
}

const inHours = (minutes: number | null = null): number | null =>
  minutes && Number((minutes / 60).toFixed(3));
const inMinutes = (hours: number | null): number | null => hours && Math.round(hours * 60);

const settingsFrom = ({
  weekStartsOn,
  weeklyHours,
  dailyHours,
  times,
  ...values
}: Values): Omit<Payroll, 'approvedThrough' | 'pastTerms'> => ({
  ...values,
  weekStartsOn: Number(weekStartsOn),
  weeklyOvertimeMinutes: inMinutes(weeklyHours),
  dailyOvertimeMinutes: inMinutes(dailyHours),
  overtimePercent: Math.round(times * 100),
});

function NextPeriods({ payroll }: { payroll: Payroll }): ReactNode {
  const format = useFormat();
  if (!field.day.safeParse(payroll.startsOn).success) return null;
  const next = payPeriodOf(payroll, firstOpenDay(payroll));
  const then = `Then ${format.dayRange(payPeriodOf(payroll, addDays(next.to, 1)))}.`;
  return (
    <Notice
      tone="blue"
      icon="calendar"
      title={`${payroll.approvedThrough ? 'Next' : 'First'} period: ${format.dayRange(next)}`}
      detail={payroll.approvedThrough ? `${then} Approved periods stay as they are.` : then}
    />
  );
}

export function PayrollSettingsForm(): ReactNode {
  const { change } = useWorkspace();
  const { payroll, weekStartsOn } = useBusiness();
  const today = useToday();
  const leave = (outcome: string): void => {
    toast.done(outcome);
    goBack('/settings');
  };

  const form = useEditor<Values, unknown>({
    initial: {
      frequency: payroll?.frequency ?? 'weekly',
      startsOn: payroll?.startsOn ?? weekOf(today, weekStartsOn).from,
      weekStartsOn: String(weekStartsOn),
      paidBreakMinutes: payroll?.paidBreakMinutes ?? USUAL_PAID_BREAK_MINUTES,
      weeklyHours: inHours(payroll?.weeklyOvertimeMinutes),
      dailyHours: inHours(payroll?.dailyOvertimeMinutes),
      times: (payroll?.overtimePercent ?? 150) / 100,
    },
    fieldFor: {
      weeklyOvertimeMinutes: 'weeklyHours',
      dailyOvertimeMinutes: 'dailyHours',
      overtimePercent: 'times',
    },
    save: (values) => change('setPayroll', settingsFrom(values)),
    done: () => leave('Payroll settings saved'),
  });
  const typed = settingsFrom(useWatch({ control: form.control }) as Values);
  const turnOff = useAction(async () => {
    if (!(await confirm(TURN_OFF))) return;
    await change('stopPayroll', {});
    leave('Payroll turned off');
  });

  return (
    <Screen
      title="Payroll settings"
      back="/settings"
      footer={<SaveFooter form={form} label={payroll ? 'Save settings' : 'Turn payroll on'} />}
    >
      <Section title="Pay periods">
        <ChoiceField form={form} name="frequency" label="How often you pay" options={FREQUENCIES} />
        <SelectField
          form={form}
          name="weekStartsOn"
          label="First day of the week"
          options={WEEKDAY_OPTIONS}
          hint="For periods, overtime and the calendar."
        />
        {!payroll?.approvedThrough && (
          <DateField
            form={form}
            name="startsOn"
            label="First day to pay"
            hint="Earlier hours stay out of payroll."
          />
        )}
        <NextPeriods payroll={{ ...typed, ...approvedPart(payroll) }} />
      </Section>
      <Section title="Breaks">
        <NumberField
          form={form}
          name="paidBreakMinutes"
          label="Paid up to (minutes)"
          keyboardType="number-pad"
          hint="A longer break is unpaid from its start. With 0, no break is paid."
        />
      </Section>
      <Section title="Overtime" aside="Optional">
        <FieldRow>
          <NumberField
            form={form}
            name="weeklyHours"
            label="Weekly limit (hours)"
            className="min-w-36 flex-1"
          />
          <NumberField
            form={form}
            name="dailyHours"
            label="Daily limit (hours)"
            className="min-w-36 flex-1"
          />
        </FieldRow>
        <Text variant="small" ink="grey" className="px-0.5">
          Leave both empty for no overtime. With both, an hour counts only once.
        </Text>
        <NumberField
          form={form}
          name="times"
          label="Overtime rate (× the wage)"
          hint="1.5 is time and a half."
        />
      </Section>
      {payroll && !payroll.approvedThrough && (
        <Button
          kind="destructive"
          label="Turn payroll off"
          busy={turnOff.busy}
          onPress={turnOff.run}
          className="mt-2"
        />
      )}
    </Screen>
  );
}
