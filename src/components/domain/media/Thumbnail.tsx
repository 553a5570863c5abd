import clsx from 'clsx';
import { type ReactNode, useState } from 'react';
import { Image, StyleSheet } from 'react-native';
import { Icon, View } from '@/components/ui';
import { usePhoto } from './usePhoto';

/** A photo cropped to the box that `className` gives it. */
export function Thumbnail({ photoKey, className }: { photoKey: string; className: string }): ReactNode {
  const { uri, loading } = usePhoto(photoKey, 'thumb');
  const [drawn, setDrawn] = useState<string>();
  return (
    <View
      aria-hidden
      className={clsx(
        'items-center justify-center overflow-hidden border border-grey-edge bg-grey-fill',
        className,
      )}
    >
      {(!uri || drawn !== uri) && (
        <Icon name={uri || loading ? 'image-outline' : 'cloud-offline-outline'} ink="grey" size="large" />
      )}
      {uri && <Image source={{ uri }} onLoad={() => setDrawn(uri)} style={StyleSheet.absoluteFill} />}
    </View>
  );
}
