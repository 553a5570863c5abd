import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import {
  Button,
  confirm,
  DaySheet,
  EmptyPanel,
  MoreMenu,
  Notice,
  Screen,
  TotalLine,
  useWhyOffline,
  View,
} from '@/components/ui';
import { totalOf, visitsOn } from '@/domain/billing/proposals';
import { plural } from '@/domain/text/words';
import { useAsked } from '@/hooks/useAsked';
import { useFormat } from '@/hooks/useSession';
import { billingEndpoints, type Order } from '@contracts/billing';
import type { Day } from '@contracts/stored';
import { BatchList } from './BatchList';
import { BatchResult } from './BatchResult';
import { type BatchChoice, useBatchChoice } from './useBatchChoice';
import { useBatchRun } from './useBatchRun';
import { useDontBill } from './useDontBill';

function whatHappens({ customers, chosen, isChosen, isHeld }: BatchChoice): string {
  const held = chosen.filter(isHeld).length;
  const mailed = customers
    .flatMap(({ email, invoices }) => (email ? invoices : []))
    .filter((invoice) => isChosen(invoice) && !isHeld(invoice)).length;
  const unmailed = chosen.length - held - mailed;
  return [
    mailed > 0 && `${plural(mailed, 'goes', 'go')} out by email, with the PDF.`,
    unmailed > 0 && `${plural(unmailed, 'has', 'have')} no email, for you to text or print.`,
    held > 0 &&
      `${plural(held, 'stays a draft', 'stay drafts')} until you record the money that was reported.`,
  ]
    .filter(Boolean)
    .join('\n');
}

function BatchReview({ to, onStart }: { to?: Day; onStart(orders: Order[]): void }): ReactNode {
  const offline = useWhyOffline();
  const { money, date } = useFormat();
  const { answer: review, ...loading } = useAsked(billingEndpoints.unbilled, { to });
  const choice = useBatchChoice(review?.proposals);
  const dontBill = useDontBill();
  const [pickingDay, setPickingDay] = useState(false);
  const { chosen } = choice;
  const invoices = plural(chosen.length, 'invoice');
  const listed = visitsOn(review?.proposals ?? []);

  async function send(): Promise<void> {
    const orders = choice.orders();
    const title = `Send ${invoices} for ${money(totalOf(chosen))}?`;
    if (
      await confirm({
        title,
        message: whatHappens(choice),
        action: 'Send invoices',
        cancel: 'Not yet',
        harmless: true,
      })
    )
      onStart(orders);
  }

  async function billNone(): Promise<void> {
    const title = `Never bill ${plural(listed.length, 'visit')}?`;
    const message =
      'All in this list, ticked or not, are marked Don’t bill, as for work that you billed elsewhere. It can be undone only one visit at a time.';
    if (await confirm({ title, message, action: 'Don’t bill' })) await dontBill.run(listed);
  }

  return (
    <Screen
      title="Invoice visits"
      subtitle={review?.to ? `Unbilled up to ${date(review.to)}` : 'All that are done and not yet billed'}
      back="/invoices"
      wide
      fixed
      actions={
        <MoreMenu
          title="Invoice visits"
          items={[
            { label: 'Only up to a date', icon: 'calendar-outline', onPress: () => setPickingDay(true) },
            Boolean(to) && {
              label: 'Show later visits too',
              icon: 'list-outline',
              onPress: () => router.setParams({ to: undefined }),
            },
            listed.length > 0 && {
              label: 'Don’t bill any of these',
              icon: 'ban',
              destructive: true,
              whyNot: offline,
              onPress: billNone,
            },
          ]}
        />
      }
      footer={
        listed.length > 0 && (
          <View className="gap-2 desk:flex-row desk:items-center desk:justify-end desk:gap-6">
            <TotalLine
              label={invoices}
              detail={plural(visitsOn(chosen).length, 'visit')}
              value={money(totalOf(chosen))}
            />
            <Button
              icon="paper-plane-outline"
              label="Create and send"
              busy={dontBill.busy}
              whyNot={offline || (chosen.length === 0 && 'Tick a customer first.')}
              onPress={send}
              className="desk:w-64"
            />
          </View>
        )
      }
    >
      {offline && listed.length === 0 ? (
        <EmptyPanel
          icon="cloud-offline-outline"
          title="This needs a connection"
          detail="Only the server knows every visit that is unbilled."
        />
      ) : (
        <BatchList
          choice={choice}
          loading={loading}
          notices={
            review && (
              <>
                {review.to && review.to !== to && (
                  <Notice
                    tone="blue"
                    title="These are the oldest"
                    detail="Later visits show once these are settled."
                  />
                )}
                {review.waiting > 0 && (
                  <Notice
                    tone="grey"
                    icon="calendar"
                    title={`${plural(review.waiting, 'visit waits', 'visits wait')} for this month’s invoice`}
                  />
                )}
              </>
            )
          }
        />
      )}
      {pickingDay && (
        <DaySheet
          title="Visits up to"
          selected={to ?? null}
          onChoose={(day) => router.setParams({ to: day })}
          onClose={() => setPickingDay(false)}
        />
      )}
    </Screen>
  );
}

/** Reviews every unbilled visit, or those up to a day, and then bills them. */
export function BatchScreen({ to }: { to?: Day }): ReactNode {
  const { run, start, clear } = useBatchRun();
  return run ? <BatchResult run={run} onReview={clear} /> : <BatchReview to={to} onStart={start} />;
}
