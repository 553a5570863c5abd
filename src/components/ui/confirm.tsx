/** A question in a sheet, since `Alert.alert` does nothing in a browser. */
import type { ReactNode } from 'react';
import { create } from 'zustand';
import { Button } from './Button';
import { View } from './plain';
import { Sheet } from './Sheet';
import { Text } from './Text';

interface Question {
  title: string;
  message: string;
  /** The confirming button: a verb, never "OK". */
  action: string;
  cancel?: string;
  /** Nothing is lost by it, so the button is not red. */
  harmless?: boolean;
}

const useAsked = create<{ asked?: Question & { answer(yes: boolean): void } }>(() => ({}));

/** Close any other sheet first: iOS shows one at a time. */
export function confirm(question: Question): Promise<boolean> {
  useAsked.getState().asked?.answer(false);
  return new Promise((resolve) => {
    function answer(yes: boolean): void {
      useAsked.setState({ asked: undefined });
      resolve(yes);
    }
    useAsked.setState({ asked: { ...question, answer } });
  });
}

export function ConfirmHost(): ReactNode {
  const { asked } = useAsked();
  if (!asked) return null;
  const { title, message, action, harmless, cancel = harmless ? 'Not yet' : 'Keep', answer } = asked;
  return (
    <Sheet
      title={title}
      onClose={() => answer(false)}
      footer={
        <View className="flex-row items-center gap-2.5">
          <Button kind="secondary" label={cancel} onPress={() => answer(false)} className="grow" />
          <Button
            kind={harmless ? 'primary' : 'confirmDestructive'}
            label={action}
            onPress={() => answer(true)}
            className="shrink grow-2"
          />
        </View>
      }
    >
      <Text ink="muted">{message}</Text>
    </Sheet>
  );
}
