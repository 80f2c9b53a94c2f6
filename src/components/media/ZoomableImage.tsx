import { useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useAnimatedReaction, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import {
  fitContainer,
  ResumableZoom,
  type ResumableZoomRefType,
  type SwipeDirection,
} from 'react-native-zoom-toolkit';
import type { MediaItem, SizedImage } from '../../types/post';
import { getAspectRatio, isTallImage } from '../../utils/images';
import { FullSizeImage } from './FullSizeImage';

export interface ZoomableImageProps {
  item: MediaItem;
  viewport: { width: number; height: number };
  onTap: () => void;
  onZoomChange: (isZoomed: boolean) => void;
  /** Called for a swipe past the edge of a tall image, whose own pan takes every drag. */
  onEdgeSwipe: (direction: SwipeDirection) => void;
  onLoad: () => void;
  onError: () => void;
}

const MAX_SCALE = 3;
const MIN_ZOOMED_SCALE = 1.01;

export function ZoomableImage({
  item,
  viewport,
  onTap,
  onZoomChange,
  onEdgeSwipe,
  onLoad,
  onError,
}: ZoomableImageProps): ReactNode {
  const { t } = useTranslation();
  const zoomRef = useRef<ResumableZoomRefType>(null);
  const panStartedAtTopRef = useRef(false);
  const [isZoomed, setIsZoomed] = useState(false);
  const [loadedImage, setLoadedImage] = useState<SizedImage>();

  const aspectRatio = getAspectRatio(item.width > 0 ? item : loadedImage);
  const isTall = isTallImage(aspectRatio);
  const size = isTall
    ? { width: viewport.width, height: viewport.width / aspectRatio }
    : fitContainer(aspectRatio, viewport);
  const topOffset = Math.max(0, size.height - viewport.height) / 2;

  function updateZoomState(scale: number): void {
    setIsZoomed(scale > MIN_ZOOMED_SCALE);
    onZoomChange(scale > MIN_ZOOMED_SCALE);
  }

  function toggleZoom(): void {
    const scale = isZoomed ? 1 : MAX_SCALE;
    zoomRef.current?.zoom(scale);
    updateZoomState(scale);
  }

  function resetToTop(): void {
    zoomRef.current?.setTransformState({ scale: 1, translateX: 0, translateY: topOffset }, false);
    updateZoomState(1);
  }

  // The zoom view clamps an offset to the sizes that it has measured, so the reset follows them.
  const measuredOverflow = useSharedValue(0);
  useAnimatedReaction(
    () => measuredOverflow.get(),
    (overflow, previousOverflow) => {
      if (previousOverflow !== null && overflow !== previousOverflow) scheduleOnRN(resetToTop);
    },
  );

  function handleSwipe(direction: SwipeDirection): void {
    const isScroll = direction === 'up' || (direction === 'down' && !panStartedAtTopRef.current);
    if (!isZoomed && !isScroll) onEdgeSwipe(direction);
  }

  return (
    <ResumableZoom
      ref={zoomRef}
      extendGestures
      maxScale={MAX_SCALE}
      panEnabled={isZoomed || isTall}
      onUpdate={({ childSize, containerSize }) => {
        'worklet';
        measuredOverflow.set(childSize.height - containerSize.height);
      }}
      onTap={onTap}
      onSwipe={(direction) => {
        'worklet';
        scheduleOnRN(handleSwipe, direction);
      }}
      onPanStart={() => {
        panStartedAtTopRef.current = (zoomRef.current?.getState().translateY ?? 0) >= topOffset - 1;
      }}
      onGestureEnd={() => updateZoomState(zoomRef.current?.getState().scale ?? 1)}
    >
      <View
        accessible
        role="img"
        aria-label={item.caption ?? t('media.type.image')}
        accessibilityActions={[
          { name: 'zoom', label: t(isZoomed ? 'media.zoomOut' : 'media.zoomIn') },
        ]}
        onAccessibilityAction={toggleZoom}
      >
        <FullSizeImage
          item={item}
          size={size}
          isLoaded={loadedImage !== undefined}
          onLoad={(image) => {
            setLoadedImage(image);
            onLoad();
          }}
          onError={onError}
        />
      </View>
    </ResumableZoom>
  );
}
