import { useMemo, useState } from 'react';
import type { ScrollViewProps } from 'react-native';

interface ListActivity {
  /** True while the reader touches the list or has scrolled away from its top. */
  isTouchedOrScrolled: boolean;
  listHandlers: Pick<
    ScrollViewProps,
    | 'onScroll'
    | 'onScrollBeginDrag'
    | 'onScrollEndDrag'
    | 'onTouchStart'
    | 'onTouchEnd'
    | 'onTouchCancel'
  >;
}

const TOP_OFFSET_TOLERANCE = 8;

export function useListActivity(): ListActivity {
  const [isTouching, setIsTouching] = useState(false);
  const [isDragging, setIsDragging] = useState(false);
  const [isScrolled, setIsScrolled] = useState(false);

  const listHandlers = useMemo<ListActivity['listHandlers']>(
    () => ({
      onTouchStart: () => setIsTouching(true),
      onTouchEnd: () => setIsTouching(false),
      // Android cancels the touch when the scroll view starts to drag.
      onTouchCancel: () => setIsTouching(false),
      onScrollBeginDrag: () => setIsDragging(true),
      onScrollEndDrag: () => setIsDragging(false),
      onScroll: ({ nativeEvent }) =>
        setIsScrolled(nativeEvent.contentOffset.y > TOP_OFFSET_TOLERANCE),
    }),
    [],
  );
  return { isTouchedOrScrolled: isTouching || isDragging || isScrolled, listHandlers };
}
