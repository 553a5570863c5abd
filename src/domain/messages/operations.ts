import { type Message, messageEndpoints } from '@contracts/messages';
import { operation } from '../records/operation';
import { given, later, need, update } from '../records/steps';

export const wasNotDelivered = ({ state }: Message): boolean => state === 'failed' || state === 'dismissed';

// Two admins may settle the same mail, so one that has moved on meanwhile is left as it is.
export const messageOperations = {
  updateMessaging: operation(messageEndpoints.settings, {
    kind: 'businesses',
    permission: 'business:manage',
    label: 'Mail settings changed',
    *run(input, { business }) {
      const messaging = {
        ...business.messaging,
        ...given(input),
        on: { ...business.messaging?.on, ...input.on },
      };
      yield* update('businesses', business, { messaging });
      return messaging;
    },
  }),

  retryMessage: operation(messageEndpoints.retry, {
    kind: 'messages',
    permission: 'business:manage',
    label: 'Mail tried again',
    *run({ id }, { now }) {
      const message = yield* need('messages', id);
      if (!wasNotDelivered(message)) return message;
      yield* later('sendMessages', {});
      return yield* update('messages', message, { state: 'queued', sendAt: now, attempts: 0, problem: null });
    },
  }),

  dismissMessage: operation(messageEndpoints.dismiss, {
    kind: 'messages',
    permission: 'business:manage',
    label: 'Mail dismissed',
    *run({ id }) {
      const message = yield* need('messages', id);
      return message.state === 'failed'
        ? yield* update('messages', message, { state: 'dismissed' })
        : message;
    },
  }),
};
