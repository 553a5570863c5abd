import { StatusBar } from 'expo-status-bar';
import { type ReactNode, useCallback, useEffect, useState } from 'react';
import { ActivityIndicator, Image, Modal, Platform, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Notice, RoundButton, Text, View } from '@/components/ui';
import { saveMedia } from '@/services/media';
import { palette } from '@/theme/tokens';
import { usePhoto } from './usePhoto';
import { Zoomable } from './Zoomable';

const KEY_STEPS: Record<string, number> = { ArrowLeft: -1, ArrowRight: 1 };

/** The thumbnail stands in until the whole photo has been drawn. */
function WholePhoto({ photoKey, label }: { photoKey: string; label: string }): ReactNode {
  const thumb = usePhoto(photoKey, 'thumb');
  const full = usePhoto(photoKey, 'full');
  const [drawn, setDrawn] = useState<'thumb' | 'full'>();
  const [undrawable, setUndrawable] = useState<string>();
  const fill = { resizeMode: 'contain', style: StyleSheet.absoluteFill } as const;
  const missing = !full.loading && (!full.uri || full.uri === undrawable);

  return (
    <View role="img" aria-label={label} className="flex-1 items-center justify-center p-8">
      {!drawn && missing && (
        <Text ink="white" className="text-center">
          This photo will show once Crewlark has reached the server.
        </Text>
      )}
      {!drawn && !missing && <ActivityIndicator color={palette.white} aria-label="Loading" />}
      {thumb.uri && drawn !== 'full' && (
        <Image {...fill} source={{ uri: thumb.uri }} onLoad={() => setDrawn((size) => size ?? 'thumb')} />
      )}
      {full.uri && !missing && (
        <Image
          {...fill}
          source={{ uri: full.uri }}
          onLoad={() => setDrawn('full')}
          onError={() => setUndrawable(full.uri)}
        />
      )}
    </View>
  );
}

interface PhotoViewerProps {
  keys: string[];
  first: string;
  /** In place of "Photo 1 of 1". */
  title?: string;
  onClose(): void;
}

export function PhotoViewer({ keys, first, title, onClose }: PhotoViewerProps): ReactNode {
  const insets = useSafeAreaInsets();
  const [place, setPlace] = useState(keys.indexOf(first));
  const [problem, setProblem] = useState<string>();
  const count = keys.length;
  // Someone else may remove a photo while it is being looked at.
  const index = Math.min(place, count - 1);
  const label = title ?? `Photo ${index + 1} of ${count}`;

  const step = useCallback(
    (by: number) => {
      setProblem(undefined);
      setPlace((from) => (from + by + count) % count);
    },
    [count],
  );
  useEffect(() => {
    if (Platform.OS !== 'web') return;
    const onKey = ({ key }: KeyboardEvent): unknown => key in KEY_STEPS && step(KEY_STEPS[key]);
    window.addEventListener('keydown', onKey);
    return () => window.removeEventListener('keydown', onKey);
  }, [step]);

  return (
    <Modal
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      onRequestClose={onClose}
      aria-label="Photo viewer"
    >
      <StatusBar style="light" />
      <View
        className="flex-1 justify-between bg-ink"
        style={{ paddingTop: insets.top, paddingBottom: insets.bottom }}
      >
        <Zoomable key={keys[index]} onSwipe={step}>
          <WholePhoto photoKey={keys[index]} label={label} />
        </Zoomable>
        <View className="gap-2 bg-ink/75 px-gutter py-2">
          <View className="flex-row items-center gap-3">
            <RoundButton icon="close" label="Close" onPress={onClose} />
            <Text role="status" variant="title" ink="white" numberOfLines={1} className="flex-1 text-center">
              {label}
            </Text>
            <RoundButton
              icon="download-outline"
              label="Save photo"
              onPress={() => saveMedia(keys[index], label).catch((error: Error) => setProblem(error.message))}
            />
          </View>
          <Notice tone="red" title={problem} />
        </View>
        {count > 1 && (
          <View className="flex-row justify-center gap-6 p-gutter">
            <RoundButton icon="chevron-back" label="Previous photo" onPress={() => step(-1)} />
            <RoundButton icon="chevron-forward" label="Next photo" onPress={() => step(1)} />
          </View>
        )}
      </View>
    </Modal>
  );
}
