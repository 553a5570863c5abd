/** A chat-completions endpoint with no model behind it. It words the figures that it was given. */
import Fastify from 'fastify';
import type { Briefing } from '@/domain/assistant/briefing';
import { firstName, plural } from '@/domain/text/words';

interface Completion {
  model: string;
  messages: { role: string; content: string }[];
}

export interface AssistantStandIn {
  url: string;
  received: Completion[];
  close(): Promise<void>;
}

function answerFrom(
  { customer, invoices, periods: { thisWeek }, newRequests }: Briefing,
  prompt: string,
): string[] {
  if (customer) {
    const visit = customer.pastJobs.find(({ state }) => state === 'completed');
    const owes = customer.invoices.some(({ state }) => state !== 'paid');
    return [
      `Hi ${firstName(customer.name)},\n`,
      visit ? `Thank you for having us on ${visit.date}.` : 'Thank you for getting in touch.',
      owes
        ? `A friendly reminder that ${customer.owes} is still open.`
        : 'Would you like to book your next visit?',
    ];
  }
  if (/invoice|unpaid|owe/i.test(prompt)) {
    return [
      `**${invoices.unpaid.balance}** is unpaid, on ${plural(invoices.unpaid.count, 'invoice')}.\n`,
      `- Overdue: ${invoices.overdue.balance} (${invoices.overdue.count})`,
      `- Not yet due: ${invoices.notYetDue.balance} (${invoices.notYetDue.count})`,
      `- Drafts still to send: ${invoices.drafts.count}`,
    ];
  }
  return [
    `**${thisWeek.dates}**\n`,
    `- ${plural(thisWeek.jobs.completed, 'job')} completed, worth ${thisWeek.valueOfCompletedJobs}, and ${thisWeek.jobs.scheduled} to come`,
    `- ${thisWeek.hoursWorked} hours worked, for ${thisWeek.wages} in wages`,
    `- ${thisWeek.paymentsReceived} received`,
    `- ${plural(newRequests, 'new request')}`,
  ];
}

export async function startAssistant(): Promise<AssistantStandIn> {
  const received: Completion[] = [];
  const app = Fastify({ forceCloseConnections: true });
  app.post<{ Body: Completion }>('/v1/chat/completions', async ({ body }) => {
    received.push(body);
    const [instructions, prompt] = body.messages.map(({ content }) => content);
    const lines = answerFrom(JSON.parse(instructions.split('\n').at(-1)!), prompt);
    const content = `${lines.join('\n')}\n\n_Written by the development stand-in, not by a model._`;
    return {
      choices: [{ index: 0, finish_reason: 'stop', message: { role: 'assistant', content, refusal: null } }],
    };
  });
  return {
    url: `${await app.listen({ port: 0, host: '127.0.0.1' })}/v1`,
    received,
    close: () => app.close(),
  };
}
