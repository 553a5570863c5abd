import { type ReactNode, useState } from 'react';
import { ActionChip, FormSheet, Notice, RoundButton, TextBox, TextField, View } from '@/components/ui';
import { useEditor } from '@/hooks/useEditor';
import { useTable } from '@/hooks/useRecords';
import { useOnline } from '@/hooks/useSession';
import { fieldRefusal } from '@contracts/refusal';
import { CustomerField } from '../customers/CustomerField';
import type { Question } from './useQuestion';

const SUMMARIES = ['Summarise this week', 'Unpaid invoices summary'];

export function Composer({ question: { draft, type, ask, waitingFor } }: { question: Question }): ReactNode {
  const online = useOnline();
  const [drafting, setDrafting] = useState(false);
  const usable = online && !waitingFor;

  return (
    <>
      {!online && (
        <Notice
          tone="amber"
          icon="cloud-offline"
          title="You are offline"
          detail="The assistant needs a connection. Earlier answers can still be read."
        />
      )}
      {usable && !draft.prompt && (
        <View className="flex-row flex-wrap gap-2">
          {SUMMARIES.map((prompt) => (
            <ActionChip key={prompt} label={prompt} onPress={() => ask({ prompt })} />
          ))}
          <ActionChip label="Draft follow-up for customer…" onPress={() => setDrafting(true)} />
        </View>
      )}
      <View className="flex-row items-center gap-2">
        <TextBox
          label="Your question"
          placeholder="Ask about jobs, hours or money"
          value={waitingFor ? '' : draft.prompt}
          onChangeText={type}
          onSubmitEditing={() => ask(draft)}
          enterKeyHint="send"
          disabled={!usable}
          className="flex-1"
        />
        {usable && <RoundButton primary icon="arrow-up" label="Ask" onPress={() => ask(draft)} />}
      </View>
      {drafting && <FollowUpSheet onAsk={ask} onClose={() => setDrafting(false)} />}
    </>
  );
}

function FollowUpSheet({ onAsk, onClose }: { onAsk: Question['ask']; onClose(): void }): ReactNode {
  const customers = useTable('customers');
  const form = useEditor({
    initial: { customerId: '', about: '' },
    guarded: false,
    async save({ customerId, about }) {
      const customer = customers.get(customerId);
      if (!customer) throw fieldRefusal('customerId', 'Choose a customer.');
      void onAsk({ customerId, prompt: `Draft a follow-up message for ${customer.name}. ${about}`.trim() });
    },
    done: onClose,
  });
  return (
    <FormSheet form={form} title="Draft a follow-up" label="Write the draft" onClose={onClose}>
      <CustomerField form={form} name="customerId" />
      <TextField
        form={form}
        name="about"
        label="What should it say?"
        aside="Optional"
        placeholder="Ask them to book a spring clean"
      />
    </FormSheet>
  );
}
