import { useIsFocused } from '@react-navigation/native';
import { useRef, useState, type ReactNode } from 'react';
import { StatusBar, View } from 'react-native';
import {
  Carousel,
  type CarouselPanGesture,
  type CarouselRef,
} from 'react-native-reanimated-carousel';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import type { SwipeDirection } from 'react-native-zoom-toolkit';
import { MediaDetails } from '../components/media/MediaDetails';
import { MediaOverlay } from '../components/media/MediaOverlay';
import { MediaPage } from '../components/media/MediaPage';
import { AXIS_LOCK_RANGE, SwipeToDismiss } from '../components/media/SwipeToDismiss';
import { VideoControls } from '../components/media/VideoControls';
import { SchemeProvider } from '../components/ui/AppearanceProvider';
import { useAppNavigation } from '../hooks/useAppNavigation';
import { useVideoPlayback } from '../hooks/useVideoPlayback';
import type { ScreenProps } from '../navigation/routes';
import { commonStyles } from '../styles/commonStyles';
import { ANIMATION_DURATION_MS } from '../styles/tokens';
import type { Post } from '../types/post';

const PAGE_ANIMATION = { type: 'timing', duration: ANIMATION_DURATION_MS } as const;
/** The current page and its two neighbours. */
const MOUNTED_PAGE_COUNT = 3;

function configurePagingGesture(gesture: CarouselPanGesture): void {
  gesture.maxPointers(1).activeOffsetX(AXIS_LOCK_RANGE).failOffsetY(AXIS_LOCK_RANGE);
}

export function MediaViewerScreen({ route }: ScreenProps<'MediaViewer'>): ReactNode {
  const { items, post } = route.params;
  const { goBack, isAboveScreen, pushScreen } = useAppNavigation();
  const isFocused = useIsFocused();
  const { width, height } = useSafeAreaFrame();
  const carouselRef = useRef<CarouselRef>(null);
  const playback = useVideoPlayback();
  const [pageIndex, setPageIndex] = useState(0);
  const [isZoomed, setIsZoomed] = useState(false);
  const [isOverlayVisible, setIsOverlayVisible] = useState(true);
  const currentItem = items[pageIndex];

  function stepPage(step: 1 | -1): void {
    if (step === 1) carouselRef.current?.next();
    else carouselRef.current?.prev();
  }

  function handleEdgeSwipe(direction: SwipeDirection): void {
    if (direction === 'down') goBack();
    else stepPage(direction === 'left' ? 1 : -1);
  }

  function openPost(initialPost: Post): void {
    if (isAboveScreen('Post')) goBack();
    else pushScreen('Post', { postId: initialPost.id, initialPost });
  }

  const overlay = isOverlayVisible && currentItem && (
    <MediaOverlay
      postId={post?.id}
      pageIndex={pageIndex}
      pageCount={items.length}
      onPageStep={stepPage}
    >
      {currentItem.type === 'video' && <VideoControls playback={playback} />}
      <MediaDetails item={currentItem} post={post} onOpenPost={openPost} />
    </MediaOverlay>
  );

  return (
    <SchemeProvider scheme="dark">
      {isFocused && <StatusBar barStyle="light-content" />}
      <View accessibilityViewIsModal onAccessibilityEscape={goBack} style={commonStyles.fill}>
        <SwipeToDismiss isEnabled={!isZoomed} onDismiss={goBack} overlay={overlay}>
          <Carousel
            ref={carouselRef}
            data={items}
            loop={false}
            animation={PAGE_ANIMATION}
            renderWindowSize={MOUNTED_PAGE_COUNT}
            scrollEnabled={items.length > 1 && !isZoomed}
            onConfigurePanGesture={configurePagingGesture}
            onSnapToItem={setPageIndex}
            style={{ width, height }}
            renderItem={({ item }) => (
              <MediaPage
                item={item}
                viewport={{ width, height }}
                playback={playback}
                onTap={() => setIsOverlayVisible((isVisible) => !isVisible)}
                onZoomChange={setIsZoomed}
                onEdgeSwipe={handleEdgeSwipe}
              />
            )}
          />
        </SwipeToDismiss>
      </View>
    </SchemeProvider>
  );
}
