import type { ReactNode } from 'react';
import { type FieldValues, useWatch } from 'react-hook-form';
import { LoadNotice, SaveFooter, Section, Sheet, Text, toast } from '@/components/ui';
import { type Editor, useEditor } from '@/hooks/useEditor';
import type { ArgsOf } from '@contracts/endpoint';
import type { PlannedEndpoint } from '@contracts/series';
import { PlanPreview } from './PlanPreview';
import { NEEDS_CONNECTION, usePlan } from './usePlan';

interface PlanSheetProps<E extends PlannedEndpoint, Values extends FieldValues> {
  title: string;
  endpoint: E;
  initial: Values;
  argsOf(values: Values): ArgsOf<E>;
  /** The confirming button. */
  action: string;
  destructive?: boolean;
  /** What the toast says afterwards. */
  done?: string;
  onClose(confirmed: boolean): void;
  children?(form: Editor<Values>, values: Values): ReactNode;
}

/** A change to many visits in one step: its fields, what it will do, and its button. */
export function PlanSheet<E extends PlannedEndpoint, Values extends FieldValues>(
  props: PlanSheetProps<E, Values>,
): ReactNode {
  const { title, endpoint, initial, argsOf, action, destructive, done, onClose, children } = props;
  const form: Editor<Values> = useEditor({
    initial,
    guarded: false,
    save: () => plan.confirm(),
    done() {
      onClose(true);
      if (done) toast.done(done);
    },
  });
  const values = useWatch({ control: form.control }) as Values;
  const plan = usePlan(endpoint, argsOf(values));

  return (
    <Sheet
      title={title}
      onClose={() => onClose(false)}
      footer={
        <SaveFooter
          form={{ ...form, busy: form.busy || plan.state === 'loading' }}
          label={action}
          kind={destructive ? 'confirmDestructive' : 'primary'}
          whyNot={plan.state === 'offline' && NEEDS_CONNECTION}
        />
      }
    >
      {children?.(form, values)}
      {plan.state !== 'offline' && (
        <Section title="What will change">
          <LoadNotice of={plan} />
          {plan.preview && <PlanPreview preview={plan.preview} />}
          {plan.state === 'ready' && !plan.preview && (
            <Text ink="muted">Complete the fields above to see.</Text>
          )}
        </Section>
      )}
    </Sheet>
  );
}
