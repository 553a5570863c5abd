import { router } from 'expo-router';
import { type ReactNode, useMemo, useState } from 'react';
import { Button, ChoiceChip, ChoiceRow, Screen, SearchBox, useWhyOffline, View } from '@/components/ui';
import { monthOf } from '@/domain/calendar/days';
import { fold } from '@/domain/text/search';
import { monthsAround, type Period } from '@/domain/time/periods';
import { useAsked } from '@/hooks/useAsked';
import { useDesk } from '@/hooks/useDesk';
import { useToday } from '@/hooks/useNow';
import { useSearch } from '@/hooks/useSearch';
import { useFormat } from '@/hooks/useSession';
import { REPORT_NAMES, reportEndpoints, type ReportName } from '@contracts/reports';
import { PeriodPicker } from '../time/PeriodPicker';
import { AskedNotice } from '../AskedNotice';
import { ReportSummary } from './ReportSummary';
import { ReportTable } from './ReportTable';
import { RowSheet } from './RowSheet';
import { useSpreadsheet } from './useSpreadsheet';
import { REPORT_WORDS, type ReportRow } from './wording';

const SEARCH_FROM = 12;
const searchText = ({ name }: ReportRow): string => fold(name);

export function ReportsScreen(): ReactNode {
  const format = useFormat();
  const desk = useDesk();
  const offline = useWhyOffline();
  const today = useToday();
  const [report, setReport] = useState<ReportName>('months');
  const [period, setPeriod] = useState<Period>({
    unit: '12 months',
    range: monthsAround(today, '12 months'),
  });
  const [typed, setTyped] = useState('');
  const [openId, setOpenId] = useState<string>();
  const csv = useSpreadsheet(report, period.range);

  const asked = useAsked(reportEndpoints[report], period.range);
  const { answer } = asked;
  const rows = useMemo(() => {
    if (!answer || !Object.values(answer.total).some(Boolean)) return [];
    return report === 'months'
      ? answer.rows.map((row) => ({ ...row, name: format.month(row.id) }))
      : answer.rows;
  }, [answer, report, format]);
  const found = useSearch(rows, searchText, typed);
  const open = rows.find(({ id }) => id === openId);

  function show(name: ReportName): void {
    setReport(name);
    setTyped('');
  }

  const links = (
    <View className="flex-row flex-wrap items-center gap-2">
      <Button kind="secondary" label="Who owes what" onPress={() => router.push('/owed')} className="grow" />
      <Button label="Close the month" onPress={() => router.push('/close-month')} className="grow" />
    </View>
  );

  return (
    <Screen
      title="Reports"
      back="/more"
      wide
      fixed
      actions={
        <>
          <Button kind="secondary" label="Exports" onPress={() => router.push('/reports/exports')} />
          {desk && links}
        </>
      }
      footer={!desk && links}
    >
      <ReportTable
        report={report}
        rows={report === 'months' ? [...found].reverse() : found}
        onOpen={({ id }) => setOpenId(id)}
        empty={
          answer &&
          (rows.length > 0
            ? { title: 'Nothing matches', detail: 'Try another name, or other dates.' }
            : { title: 'Nothing on these days', detail: REPORT_WORDS[report].empty })
        }
        header={
          <>
            <ChoiceRow label="Report">
              {REPORT_NAMES.map((name) => (
                <ChoiceChip
                  key={name}
                  label={REPORT_WORDS[name].label}
                  selected={name === report}
                  onPress={() => show(name)}
                />
              ))}
            </ChoiceRow>
            <PeriodPicker
              {...period}
              units={['month', 'quarter', 'year', '12 months', 'period']}
              onChange={setPeriod}
            />
            <AskedNotice of={asked} />
            {answer && rows.length > 0 && (
              <ReportSummary {...answer} report={report} rows={rows}>
                <Button
                  kind="secondary"
                  icon="download-outline"
                  label="Download CSV"
                  busy={csv.busy}
                  whyNot={offline}
                  onPress={csv.run}
                />
              </ReportSummary>
            )}
            {report !== 'months' && (rows.length >= SEARCH_FROM || typed !== '') && (
              <SearchBox placeholder="Name" value={typed} onChangeText={setTyped} />
            )}
          </>
        }
      />
      {open && (
        <RowSheet
          report={report}
          row={open}
          onClose={() => setOpenId(undefined)}
          onMonth={(day) => {
            setPeriod({ unit: 'month', range: monthOf(day) });
            show('customers');
          }}
        />
      )}
    </Screen>
  );
}
