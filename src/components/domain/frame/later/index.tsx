/** What the web app loads after its first screen. */
import { Screen } from '@/components/ui';
import { splitOff } from '@/components/ui/splitOff';
import type * as BackOffice from './backOffice';

/** Only the calendar needs the gesture and animation libraries. */
const calendar = splitOff(() => import('../../calendar/CalendarScreen'));
const charts = splitOff(() => import('./charts'));
const backOffice = splitOff(() => import('./backOffice'));

export const Calendar = calendar.part('CalendarScreen', (notice) => (
  <Screen title="Calendar">{notice}</Screen>
));
export const HoursChart = charts.part('HoursChart');
export const ReportChart = charts.part('ReportChart');
export const ReplyText = splitOff(() => import('../../assistant/ReplyText')).part('ReplyText');
/** Its library brings ten icon sets. */
export const ToastHost = splitOff(() => import('@/components/ui/ToastHost')).part('ToastHost', () => null);

export const backOfficeScreen = <Name extends keyof typeof BackOffice>(
  name: Name,
): (typeof BackOffice)[Name] =>
  backOffice.part(name, (notice) => (
    <Screen title="Crewlark" back="/more">
      {notice}
    </Screen>
  ));

/** So that no tap waits for code. */
export function loadAhead(manages: boolean): void {
  for (const { preload } of manages ? [charts, calendar, backOffice] : [calendar]) preload();
}
