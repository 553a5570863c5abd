import AsyncStorage from '@react-native-async-storage/async-storage';
import * as Notifications from 'expo-notifications';
import { createReminders, type ReminderService } from './remindersService';

export const reminders: ReminderService | undefined = createReminders(Notifications, {
  storage: AsyncStorage,
  clock: () => new Date().toISOString(),
});
