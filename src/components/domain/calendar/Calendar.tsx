import { Screen } from '@/components/ui';
import { splitOff } from '@/components/ui/splitOff';

/** Only the calendar needs the gesture and animation libraries, so the first screen does not wait for them. */
export const Calendar = splitOff(
  async () => (await import('./CalendarScreen')).CalendarScreen,
  (notice) => <Screen title="Calendar">{notice}</Screen>,
);
