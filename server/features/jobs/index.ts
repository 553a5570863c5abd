import type { Feature } from '../../services';
import { turnCrewNotes } from '../places/crewNotes';

export const jobsFeature: Feature = {
  tasks: (services) => ({ turnCrewNotes: () => turnCrewNotes(services) }),
  // Every zone's midnight falls on a quarter of an hour.
  cron: ['*/15 * * * * turnCrewNotes'],
};
