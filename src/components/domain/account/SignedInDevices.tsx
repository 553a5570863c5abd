import type { ReactNode } from 'react';
import {
  Button,
  confirm,
  RoundButton,
  Row,
  RowCard,
  Section,
  Text,
  toast,
  useWhyOffline,
} from '@/components/ui';
import { countryOfZone } from '@/domain/business/region';
import { dayOf, deviceZone } from '@/domain/calendar/days';
import { formatFor, type Region } from '@/domain/text/format';
import { plural } from '@/domain/text/words';
import { useAction } from '@/hooks/useAction';
import { useNow } from '@/hooks/useNow';
import { useSession } from '@/hooks/useSession';
import { crewlark } from '@/services/crewlark';
import { sessionEndpoints, type SignedInDevice } from '@contracts/sessions';
import { AskedNotice } from '../AskedNotice';
import { useSignedInDevices } from './useSignedInDevices';

const nameOf = ({ device }: SignedInDevice): string => device ?? 'Unknown device';

const ON_A_COMPUTER = / on (Windows|macOS|Linux|Chrome OS)$/;

/** Someone with no business reads dates as their device does. No money is shown. */
const deviceRegion = (timeZone = deviceZone()): Region => ({
  timeZone,
  country: countryOfZone(timeZone),
  currency: 'USD',
});

function DeviceRow({ of: signedIn, onEnd }: { of: SignedInDevice; onEnd?(): void }): ReactNode {
  const region = useSession().session?.business ?? deviceRegion();
  const format = formatFor(region);
  const today = dayOf(useNow(), region.timeZone);
  const name = nameOf(signedIn);
  const since = format.date(dayOf(signedIn.createdAt, region.timeZone));
  return (
    <Row
      icon={ON_A_COMPUTER.test(name) ? 'laptop-outline' : 'phone-portrait-outline'}
      tone={signedIn.current ? 'green' : 'blue'}
      title={name}
      detail={`${signedIn.current ? 'This device' : `Last used: ${format.moment(signedIn.usedAt, today)}`}\nSigned in on ${since}`}
      end={onEnd && <RoundButton icon="log-out-outline" label={`Sign out ${name}`} onPress={onEnd} />}
    />
  );
}

export function SignedInDevices(): ReactNode {
  const { devices = [], ...loading } = useSignedInDevices();
  const others = devices.length - 1;
  const offline = useWhyOffline();

  /** Without one, all but this. */
  const end = useAction(async (one?: SignedInDevice) => {
    const what = one ? nameOf(one) : plural(others, 'other device');
    const message =
      'A device is emptied as soon as it has a connection. Changes that it has not sent stay on it until you sign in there again.';
    if (!(await confirm({ title: `Sign out ${what}?`, message, action: 'Sign out', cancel: 'Cancel' })))
      return;
    const ending = one
      ? crewlark.ask(sessionEndpoints.end, { id: one.id })
      : crewlark.ask(sessionEndpoints.endOthers, {});
    await ending.finally(loading.retry);
    toast.done(`Signed out ${what}`);
  });

  return (
    <Section title="Where you are signed in">
      <AskedNotice of={loading} />
      {devices.length > 0 && (
        <RowCard>
          {devices.map((one) => (
            <DeviceRow
              key={one.id}
              of={one}
              onEnd={one.current || offline ? undefined : () => end.run(one)}
            />
          ))}
        </RowCard>
      )}
      {others > 0 && (
        <Button
          kind="secondary"
          icon="log-out-outline"
          label="Sign out everywhere else"
          busy={end.busy}
          whyNot={offline}
          onPress={end.run}
        />
      )}
      <Text variant="small" ink="grey" className="px-0.5">
        Sign out a device that you have lost or do not know. One that goes unused for 30 days is signed out by
        itself.
      </Text>
    </Section>
  );
}
