export function moves({ dice: { between, chance, pick }, idOf }) {
  return {
    updateMessaging: [
      2,
      () => ({
        on: { [pick(['scheduleChange', 'visitMoved'])]: chance(0.8) },
        reminderDays: [between(1, 60)],
      }),
    ],
    retryMessage: [1, () => idOf('messages')],
    dismissMessage: [1, () => idOf('messages')],
  };
}
