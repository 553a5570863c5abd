/** Reminders as local notifications: the phone itself holds them, and no push token is ever asked for. */
import { Mutex } from 'async-mutex';
import type * as ExpoNotifications from 'expo-notifications';
import { createStore, type StoreApi } from 'zustand';
import { type Reminder, USUAL_LEAD_MINUTES } from '@/domain/crew/reminders';
import { shelf } from '@/persistence/keyValue';
import type { Ports } from '../ports';

const CHANNEL = 'reminders';

interface ReminderState {
  /** `blocked`: they are wanted, but the phone does not allow them. */
  status: 'starting' | 'unasked' | 'off' | 'blocked' | 'on';
  leadMinutes: number;
}

export interface ReminderService {
  state: StoreApi<ReminderState>;
  /** Sets how long before a visit to remind, asking for the permission if need be. Null turns reminders off. */
  choose(leadMinutes: number | null): Promise<void>;
  /** Makes these the phone's reminders, if they are on. What fails is put right by the next call. */
  keep(wanted: Reminder[]): Promise<void>;
  /** Takes away those that wait and those that are showing. */
  clear(): Promise<void>;
  /** Calls back when a reminder is tapped, also the one that started the app. Returns how to stop. */
  onOpen(open: (href: string) => void): () => void;
}

/** A reminder that changes in any way becomes another. */
const identifierOf = ({ href, at, body }: Reminder): string => `${href} ${at} ${body}`;

export function createReminders(
  notifications: typeof ExpoNotifications,
  { storage, clock }: Pick<Ports, 'storage' | 'clock'>,
): ReminderService {
  const saved = shelf<{ leadMinutes: number | null }>(storage, 'reminders');
  const state = createStore<ReminderState>(() => ({ status: 'starting', leadMinutes: USUAL_LEAD_MINUTES }));
  const turn = new Mutex();
  const inTurn = (work: () => Promise<void>): Promise<void> => turn.runExclusive(work).catch(() => {});

  notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });

  async function refresh(): Promise<void> {
    const choice = await saved.read('choice');
    if (!choice?.leadMinutes) return state.setState({ status: choice ? 'off' : 'unasked' });
    const { status } = await notifications.getPermissionsAsync();
    state.setState({ status: status === 'granted' ? 'on' : 'blocked', leadMinutes: choice.leadMinutes });
  }

  return {
    state,

    async choose(leadMinutes) {
      if (leadMinutes) {
        // Android 13 puts its question only once the app has a channel.
        await notifications.setNotificationChannelAsync(CHANNEL, {
          name: 'Reminders',
          importance: notifications.AndroidImportance.HIGH,
        });
        await notifications.requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } });
      }
      await saved.write('choice', { leadMinutes });
      await inTurn(refresh);
    },

    keep: (wanted) =>
      inTurn(async () => {
        await refresh();
        const kept = state.getState().status === 'on' ? wanted : [];
        const missing = new Map(kept.map((reminder) => [identifierOf(reminder), reminder]));
        for (const { identifier } of await notifications.getAllScheduledNotificationsAsync()) {
          if (!missing.delete(identifier)) await notifications.cancelScheduledNotificationAsync(identifier);
        }
        for (const [identifier, { at, title, body, href }] of missing) {
          // iOS refuses a time that has passed.
          if (at <= clock()) continue;
          await notifications.scheduleNotificationAsync({
            identifier,
            content: { title, body, data: { href }, sound: true },
            trigger: {
              type: notifications.SchedulableTriggerInputTypes.DATE,
              date: Date.parse(at),
              channelId: CHANNEL,
            },
          });
        }
      }),

    clear: () =>
      inTurn(async () => {
        await notifications.cancelAllScheduledNotificationsAsync();
        await notifications.dismissAllNotificationsAsync();
      }),

    onOpen(open) {
      function follow(response: ExpoNotifications.NotificationResponse | null): void {
        const href = response?.notification.request.content.data?.href;
        if (typeof href !== 'string') return;
        notifications.clearLastNotificationResponse();
        open(href);
      }
      follow(notifications.getLastNotificationResponse());
      const subscription = notifications.addNotificationResponseReceivedListener(follow);
      return () => subscription.remove();
    },
  };
}
