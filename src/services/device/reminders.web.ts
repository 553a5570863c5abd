/** A browser cannot schedule a notification. */
export const reminders = undefined;
