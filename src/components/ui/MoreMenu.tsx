import { type ReactNode, useState } from 'react';
import { RoundButton } from './Button';
import type { IconName } from './Icon';
import { View } from './plain';
import { Row } from './Row';
import { Sheet } from './Sheet';

export interface MenuItem {
  label: string;
  icon: IconName;
  onPress(): void;
  destructive?: boolean;
  /** Disables it, and is shown under it. */
  whyNot?: string | false;
}

/** The "…" in a header, with the record's rarer actions. Items that are `false` are left out. */
export function MoreMenu({ title, items }: { title: string; items: (MenuItem | false)[] }): ReactNode {
  const [open, setOpen] = useState(false);
  const offered = items.filter((item) => item !== false);
  if (offered.length === 0) return null;

  function choose({ onPress }: MenuItem): void {
    setOpen(false);
    onPress();
  }

  return (
    <>
      <RoundButton icon="ellipsis-horizontal" label="More actions" onPress={() => setOpen(true)} />
      {open && (
        <Sheet title={title} onClose={() => setOpen(false)}>
          <View>
            {offered.map((item) => (
              <Row
                key={item.label}
                title={item.label}
                detail={item.whyNot || undefined}
                icon={item.icon}
                tone={item.whyNot ? 'grey' : item.destructive ? 'red' : 'blue'}
                onPress={item.whyNot ? undefined : () => choose(item)}
              />
            ))}
          </View>
        </Sheet>
      )}
    </>
  );
}
