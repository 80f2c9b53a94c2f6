import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { Platform, StyleSheet } from 'react-native';
import type { MediaItem, SizedImage } from '../../types/post';
import { selectPreview } from '../../utils/images';

interface FullSizeImageProps {
  item: MediaItem;
  /** Must have the aspect ratio of the image. */
  size: { width: number; height: number };
  isLoaded: boolean;
  onLoad: (image: SizedImage) => void;
  onError: () => void;
}

/** Shows a preview until the image loads. expo-image's own placeholder would be cached on disk. */
export function FullSizeImage({
  item,
  size,
  isLoaded,
  onLoad,
  onError,
}: FullSizeImageProps): ReactNode {
  const preview = selectPreview(item.previews, size.width, 0);
  return (
    <>
      {preview && !isLoaded && (
        <Image source={{ uri: preview.url }} cachePolicy="memory" style={StyleSheet.absoluteFill} />
      )}
      <Image
        testID="viewer-image"
        source={{ uri: item.url }}
        cachePolicy="memory"
        // Both settings keep the full resolution for zooming. On Android, `fill` downscales only a
        // bitmap over the 100 MB limit, which would otherwise crash the app.
        contentFit="fill"
        allowDownscaling={Platform.OS === 'android'}
        onLoad={({ source }) => onLoad(source)}
        onError={onError}
        style={size}
      />
    </>
  );
}
