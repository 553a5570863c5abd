import type { Feature } from '../../services';
import { turnCrewNotes } from './crewNotes';

export const placesFeature: Feature = {
  tasks: (services) => ({ turnCrewNotes: () => turnCrewNotes(services) }),
  // Every zone's midnight falls on a quarter of an hour.
  cron: ['*/15 * * * * turnCrewNotes'],
};
