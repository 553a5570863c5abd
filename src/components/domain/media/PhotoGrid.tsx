import { type ReactNode, useEffect, useState } from 'react';
import { Linking, Platform, Pressable } from 'react-native';
import { Button, Icon, type IconName, Notice, View } from '@/components/ui';
import { plural } from '@/domain/text/words';
import { useAction } from '@/hooks/useAction';
import {
  hasInterruptedPhotos,
  type PhotoSource,
  type PickedPhotos,
  pickPhotos,
} from '@/services/device/pickFiles';
import { LIMITS } from '@contracts/limits';
import { PhotoViewer } from './PhotoViewer';
import { Thumbnail } from './Thumbnail';
import { UploadBar } from './UploadBar';
import { Well } from './Well';

/** A phone's browser offers the camera in its own chooser. */
const WELLS = Platform.select<{ source: PhotoSource; label: string; icon: IconName }[]>({
  web: [{ source: 'library', label: 'Add photo', icon: 'camera-outline' }],
  default: [
    { source: 'camera', label: 'Take photo', icon: 'camera-outline' },
    { source: 'library', label: 'Add photo', icon: 'images-outline' },
  ],
});

const CELL = 'w-1/3 max-w-44 p-1';
const TILE = 'aspect-[1.2] w-full rounded-field';

interface PhotoGridProps {
  keys: string[];
  /** Gets the keys of new photos, which are on the device until a change that names them is sent. */
  onAdd?(keys: string[]): unknown;
  onRemove?(key: string): void;
  /** By default, all are. */
  removable?(key: string): boolean;
  /** How many it may hold. By default, as many as a job. */
  most?: number;
}

export function PhotoGrid({
  keys,
  onAdd,
  onRemove,
  removable = () => true,
  most = LIMITS.jobPhotos,
}: PhotoGridProps): ReactNode {
  const [viewed, setViewed] = useState<string>();
  const [picked, setPicked] = useState<PickedPhotos>();
  const [interrupted, setInterrupted] = useState(false);
  const adds = onAdd && keys.length < most;

  useEffect(() => {
    hasInterruptedPhotos().then(setInterrupted, () => {});
  }, []);

  const add = useAction(async (source: PhotoSource) => {
    setPicked(undefined);
    setInterrupted(false);
    const result = await pickPhotos(source, most - keys.length);
    setPicked(result);
    if (result.keys.length > 0) await onAdd?.(result.keys);
  });

  return (
    <View className="gap-2">
      <View className="-m-1 flex-row flex-wrap">
        {keys.map((key, index) => (
          <View key={key} className={CELL}>
            <Pressable
              role="button"
              aria-label={`Photo ${index + 1}`}
              onPress={() => setViewed(key)}
              className="rounded-field active:opacity-60"
            >
              <Thumbnail photoKey={key} className={TILE} />
            </Pressable>
            <View className="absolute inset-x-3 bottom-3">
              <UploadBar fileKey={key} />
            </View>
            {onRemove && removable(key) && (
              <Pressable
                role="button"
                aria-label={`Remove photo ${index + 1}`}
                onPress={() => {
                  setPicked(undefined);
                  onRemove(key);
                }}
                className="absolute top-0 right-0 size-target items-center justify-center rounded-full active:opacity-60"
              >
                <View className="rounded-full border border-line bg-white p-0.75">
                  <Icon name="close" ink="ink" size="medium" />
                </View>
              </Pressable>
            )}
          </View>
        ))}
        {adds &&
          WELLS.map(({ source, ...well }) => (
            <View key={source} className={CELL}>
              <Well {...well} busy={add.busy} onPress={() => add.run(source)} className={TILE} />
            </View>
          ))}
      </View>
      <Notice tone="red" title={picked?.problem} />
      {picked?.tooMany && <Notice tone="amber" title={`You can add up to ${plural(most, 'photo')}.`} />}
      {adds && interrupted && (
        <Notice tone="blue" title="Crewlark was closed while you were taking a photo">
          <Button kind="secondary" label="Add it here" onPress={() => add.run('interrupted')} />
        </Notice>
      )}
      {picked?.denied && (
        <Notice
          tone="amber"
          title="Crewlark may not use the camera"
          detail="Allow it in Settings, add a photo that you already have, or carry on without one."
        >
          <Button kind="secondary" label="Open Settings" onPress={() => Linking.openSettings()} />
        </Notice>
      )}
      {viewed && keys.length > 0 && (
        <PhotoViewer keys={keys} first={viewed} onClose={() => setViewed(undefined)} />
      )}
    </View>
  );
}
