import { router } from 'expo-router';
import type { ClockTime } from '@/domain/calendar/days';
import { given } from '@/domain/records/steps';
import type { Day } from '@contracts/stored';

export const openNewJob = (place: { day: Day; time?: ClockTime; assigneeId?: string }): void =>
  router.push({ pathname: '/jobs/new', params: given(place) });
