import { type ReactNode, useState } from 'react';
import { KeyboardAvoidingView, Modal, Pressable, ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button, RoundButton } from './Button';
import { useFocusReturn } from './keyboard';
import { Notice } from './Notice';
import { View } from './plain';
import { Text } from './Text';

interface SheetProps {
  title: string;
  onClose(): void;
  /** It holds typed work, so closing asks first. */
  dirty?: boolean;
  /** Buttons, pinned under the content. */
  footer?: ReactNode;
  children?: ReactNode;
}

export function SheetHead({ title, onClose }: Pick<SheetProps, 'title' | 'onClose'>): ReactNode {
  return (
    <View className="flex-row items-center gap-3 px-gutter pt-4 pb-2">
      <Text role="heading" aria-level={2} variant="heading" className="flex-1">
        {title}
      </Text>
      <RoundButton icon="close" label="Close" onPress={onClose} />
    </View>
  );
}

/** Open for as long as it is rendered: at the bottom of a phone, in the middle of a desk. */
export function Sheet({ title, onClose, dirty, footer, children }: SheetProps): ReactNode {
  const insets = useSafeAreaInsets();
  const [asking, setAsking] = useState(false);
  const close = dirty ? () => setAsking(true) : onClose;
  useFocusReturn();

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={close}
      aria-label={title}
    >
      <KeyboardAvoidingView
        behavior="padding"
        className="flex-1 justify-end bg-scrim desk:justify-center"
        style={{ paddingTop: insets.top }}
      >
        <View
          className="z-10 max-h-[94%] w-full max-w-sheet self-center rounded-t-panel bg-white desk:rounded-panel"
          style={{ paddingBottom: insets.bottom }}
        >
          <SheetHead title={title} onClose={close} />
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerClassName="gap-2.5 px-gutter pb-4">
            {children}
          </ScrollView>
          {asking ? (
            <View className="gap-2 px-gutter pb-4">
              <Notice tone="amber" title="Discard what you typed?" />
              <View className="flex-row items-center gap-2.5">
                <Button
                  kind="secondary"
                  label="Keep editing"
                  onPress={() => setAsking(false)}
                  className="flex-1"
                />
                <Button kind="confirmDestructive" label="Discard" onPress={onClose} className="flex-1" />
              </View>
            </View>
          ) : (
            footer && <View className="gap-2 px-gutter pb-4">{footer}</View>
          )}
        </View>
        <Pressable aria-hidden tabIndex={-1} onPress={close} className="absolute inset-0 cursor-default" />
      </KeyboardAvoidingView>
    </Modal>
  );
}
