/** A browser cannot schedule a notification, so there these show nothing. */
import { type ReactNode, useState } from 'react';
import { Linking, Platform } from 'react-native';
import { useStore } from 'zustand';
import {
  Button,
  Card,
  ChoiceChip,
  ChoiceRow,
  Notice,
  Row,
  RowCard,
  Sheet,
  Text,
  View,
} from '@/components/ui';
import { LEAD_MINUTES } from '@/domain/crew/reminders';
import { lengthInWords } from '@/domain/jobs/times';
import { useAction } from '@/hooks/useAction';
import { reminders } from '@/services/device/reminders';
import type { ReminderService } from '@/services/device/remindersService';

/** From Android 12 on, a reminder can come late unless the app may set alarms. */
const NEEDS_ALARMS = Platform.OS === 'android' && Platform.Version >= 31;

function Offer({ service }: { service: ReminderService }): ReactNode {
  const { status, leadMinutes } = useStore(service.state);
  const choose = useAction(service.choose);
  if (status !== 'unasked') return null;
  return (
    <Card>
      <Text variant="strong">Get a reminder before each visit?</Text>
      <Text variant="small" ink="muted">
        This phone can tell you {lengthInWords(leadMinutes)} ahead, and when you seem to have forgotten to
        clock out. You can change it under More.
      </Text>
      <View className="flex-row flex-wrap items-center gap-2">
        <Button kind="plain" label="No thanks" onPress={() => choose.run(null)} className="grow" />
        <Button
          kind="secondary"
          label="Remind me"
          onPress={() => choose.run(leadMinutes)}
          className="grow-2"
        />
      </View>
    </Card>
  );
}

function Setting({ service }: { service: ReminderService }): ReactNode {
  const { status, leadMinutes } = useStore(service.state);
  const choose = useAction(service.choose);
  const allowAlarms = useAction(() => Linking.sendIntent('android.settings.REQUEST_SCHEDULE_EXACT_ALARM'));
  const [open, setOpen] = useState(false);
  const wanted = status === 'on' || status === 'blocked';
  const detail =
    status === 'blocked'
      ? 'Blocked in the settings of this phone'
      : `${lengthInWords(leadMinutes)} before a visit, and to clock out`;

  return (
    <>
      <RowCard>
        <Row
          icon={status === 'on' ? 'notifications-outline' : 'notifications-off-outline'}
          title="Reminders"
          detail={wanted ? detail : 'Off'}
          onPress={() => setOpen(true)}
        />
      </RowCard>
      {open && (
        <Sheet title="Reminders" onClose={() => setOpen(false)}>
          <Text ink="muted">
            How long before a visit should this phone remind you? It also tells you when you seem to have
            forgotten to clock out.
          </Text>
          <ChoiceRow label="Before a visit">
            <ChoiceChip label="Off" selected={!wanted} onPress={() => choose.run(null)} />
            {LEAD_MINUTES.map((minutes) => (
              <ChoiceChip
                key={minutes}
                label={lengthInWords(minutes)}
                selected={wanted && minutes === leadMinutes}
                onPress={() => choose.run(minutes)}
              />
            ))}
          </ChoiceRow>
          {status === 'blocked' && (
            <Notice tone="amber" title="This phone does not let Crewlark show notifications">
              <Button kind="secondary" label="Open settings" onPress={() => Linking.openSettings()} />
            </Notice>
          )}
          {status === 'on' && NEEDS_ALARMS && (
            <Notice tone="blue" title="If reminders come late, let Crewlark set alarms">
              <Button kind="secondary" label="Open settings" onPress={allowAlarms.run} />
            </Notice>
          )}
        </Sheet>
      )}
    </>
  );
}

/** In My Jobs, once: the phone's own question comes only after a yes to this one. */
export const ReminderOffer = (): ReactNode => reminders && <Offer service={reminders} />;

export const ReminderSetting = (): ReactNode => reminders && <Setting service={reminders} />;
