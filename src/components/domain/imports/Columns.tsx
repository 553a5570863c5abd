import { type ReactNode, useState } from 'react';
import { Icon, Row, RowCard, SelectBox, Text, View } from '@/components/ui';
import { COLUMN_USES } from '@/domain/imports/uses';
import type { ImportPreview, ImportSubject } from '@contracts/imports';

interface ColumnsProps {
  subject: ImportSubject;
  preview: ImportPreview;
  /** The owner's corrections, by the column's index. */
  corrected: Record<number, string>;
  onCorrect(index: number, use: string): void;
}

/** What each column was taken for. It opens by itself when one that is needed was not recognised. */
export function Columns({
  subject,
  preview: { columns, question },
  corrected,
  onCorrect,
}: ColumnsProps): ReactNode {
  const [opened, setOpened] = useState<boolean>();
  const open = opened ?? question?.option === 'columns';
  const options = Object.entries(COLUMN_USES[subject]).map(([value, label]) => ({ value, label }));
  const leftOut = columns.filter(({ use }) => use === 'ignore').map(({ header }) => header);

  return (
    <RowCard>
      <Row
        icon="grid-outline"
        title={`Columns: ${columns.length - leftOut.length} of ${columns.length} used`}
        detail={leftOut.length > 0 ? `Left out: ${leftOut.join(', ')}` : 'Check or correct what each holds'}
        end={<Icon name={open ? 'chevron-up' : 'chevron-down'} ink="muted" size="medium" />}
        onPress={() => setOpened(!open)}
      />
      {open &&
        columns.map(({ index, header, example, use }) => (
          <View key={`column ${index}`} className="flex-row flex-wrap items-center gap-x-3 gap-y-1.5 py-2.5">
            <View className="min-w-40 flex-1">
              <Text variant="label" numberOfLines={1}>
                {header}
              </Text>
              <Text variant="small" ink="muted" numberOfLines={1}>
                {example}
              </Text>
            </View>
            <View className="min-w-44 flex-1">
              <SelectBox
                label={header}
                options={options}
                value={corrected[index] ?? use}
                onChange={(chosen) => {
                  setOpened(true);
                  onCorrect(index, chosen);
                }}
              />
            </View>
          </View>
        ))}
    </RowCard>
  );
}
