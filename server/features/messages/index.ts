import { mailStatement } from '@/domain/chasing/statement';
import { messageEndpoints } from '@contracts/messages';
import { router } from '../../http/serve';
import type { Feature } from '../../services';
import { queueReminders } from './queueReminders';
import { sendDueMessages, sendMessages } from './sendMessages';

export const messagesFeature: Feature = {
  routes(app, services) {
    router(app, services)(messageEndpoints.statement, 'invoices:manage', ({ id }, call) =>
      services.writer.asMember(call, (tx, context) => tx.run(mailStatement(id, context))),
    );
  },

  tasks: (services) => ({
    sendMessages: (payload, { abortSignal }) => sendMessages(services, payload, abortSignal),
    sendDueMessages: () => sendDueMessages(services),
    queueReminders: () => queueReminders(services),
  }),

  cron: ['* * * * * sendDueMessages', '*/15 * * * * queueReminders'],
  ownWorkers: true,
};
