import { Image } from 'expo-image';
import { useState, type ReactNode } from 'react';
import { PixelRatio, StyleSheet, View } from 'react-native';
import { createStyleHook } from '../../hooks/useAppTheme';
import { commonStyles } from '../../styles/commonStyles';
import type { SizedImage } from '../../types/post';
import { getAspectRatio, isTallImage, selectPreview } from '../../utils/images';
import { Icon } from '../ui/Icon';

interface PreviewImageProps {
  previews: SizedImage[];
  /** The displayed width in points, which selects the preview. */
  width: number;
  aspectRatio: number;
  isBlurred: boolean;
  /** Drawn over the centre of the image. */
  children?: ReactNode;
}

const BLUR_RADIUS = 24;

/** Caches in memory only, so that content deleted on Reddit does not persist on the device. */
export function PreviewImage({
  previews,
  width,
  aspectRatio,
  isBlurred,
  children,
}: PreviewImageProps): ReactNode {
  const styles = useStyles();
  // The URL and not a flag, because a recycled row keeps its state.
  const [failedUrl, setFailedUrl] = useState<string>();
  const pixelWidth = PixelRatio.getPixelSizeForLayoutSize(width);
  const image = isBlurred
    ? previews[0]
    : selectPreview(previews, pixelWidth, pixelWidth / aspectRatio);

  return (
    <View style={[styles.frame, { aspectRatio }]}>
      {image && image.url !== failedUrl ? (
        <Image
          source={{ uri: image.url }}
          recyclingKey={image.url}
          cachePolicy="memory"
          contentPosition={isTallImage(getAspectRatio(image)) ? 'top' : 'center'}
          blurRadius={isBlurred ? BLUR_RADIUS : 0}
          autoplay={false}
          onError={() => setFailedUrl(image.url)}
          style={StyleSheet.absoluteFill}
        />
      ) : (
        !children && <Icon name="image-outline" size={28} />
      )}
      {children}
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  frame: {
    ...commonStyles.centred,
    width: '100%',
    overflow: 'hidden',
    backgroundColor: colors.surface,
  },
}));
