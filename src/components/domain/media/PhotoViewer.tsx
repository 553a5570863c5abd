import { type ReactNode, useState } from 'react';
import { Image, Modal, StyleSheet, View } from 'react-native';
import { RoundButton } from '@/components/ui';
import { usePhoto } from './usePhoto';

export function PhotoViewer({
  keys,
  first,
  onClose,
}: {
  keys: string[];
  first: string;
  onClose(): void;
}): ReactNode {
  const [index] = useState(keys.indexOf(first));
  const { uri } = usePhoto(keys[index], 'full');
  return (
    <Modal onRequestClose={onClose}>
      <View className="flex-1 bg-ink">
        {uri && <Image source={{ uri }} resizeMode="contain" style={StyleSheet.absoluteFill} />}
        <RoundButton icon="close" label="Close" onPress={onClose} />
      </View>
    </Modal>
  );
}
