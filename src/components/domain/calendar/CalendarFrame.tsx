import type { ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { Button, PeriodSwitch, RoundButton, Screen, Segments, View } from '@/components/ui';
import { periodOf, stepBy, type Unit } from '@/domain/schedule/periods';
import { useDesk } from '@/hooks/useDesk';
import { useBusiness, useFormat } from '@/hooks/useSession';
import type { Day } from '@contracts/stored';

const UNITS: Record<Unit, string> = { month: 'Month', week: 'Week', day: 'Day' };

interface CalendarFrameProps {
  unit: Unit;
  day: Day;
  subtitle?: string;
  roomy: boolean;
  actions: ReactNode;
  /** It follows the actions, unless large text leaves a phone no room there. */
  menu: ReactNode;
  onUnit(unit: Unit): void;
  /** Without a day: today. */
  onDay(day?: Day): void;
  children: ReactNode;
}

/** The header that every view shares, with the ways to another view and another date. */
export function CalendarFrame({
  unit,
  day,
  subtitle,
  roomy,
  actions,
  menu,
  onUnit,
  onDay,
  children,
}: CalendarFrameProps): ReactNode {
  const desk = useDesk();
  const format = useFormat();
  const period = periodOf(unit, day, useBusiness().weekStartsOn);
  const step = (direction: number): void => onDay(stepBy(unit, day, direction));
  const units = <Segments options={UNITS} value={unit} onChange={onUnit} className="desk:w-56" />;
  const today = <Button kind="secondary" label="Today" onPress={() => onDay()} />;

  const controls = !desk ? (
    units
  ) : (
    <View className="flex-row items-center gap-3">
      <PeriodSwitch
        title={unit === 'month' ? format.month(day) : format.dayRange(period)}
        unit={unit}
        onStep={step}
      />
      {today}
      {units}
    </View>
  );

  return (
    <GestureHandlerRootView>
      <Screen
        title={desk ? 'Calendar' : format.month(day)}
        subtitle={subtitle}
        actions={
          <>
            {roomy && controls}
            {desk && actions}
            {(desk || !roomy) && menu}
          </>
        }
        wide
        fixed
      >
        {!roomy && controls}
        {!desk && (
          <View className="flex-row flex-wrap items-center gap-[4px]">
            <RoundButton icon="chevron-back" label={`Previous ${unit}`} onPress={() => step(-1)} />
            {today}
            <RoundButton icon="chevron-forward" label={`Next ${unit}`} onPress={() => step(1)} />
            <View className="grow" />
            {actions}
            {roomy && menu}
          </View>
        )}
        <View className="flex-1 gap-2 pb-2 desk:pb-4">{children}</View>
      </Screen>
    </GestureHandlerRootView>
  );
}
