import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/** Keeps the end of scrolling content clear of the home indicator and navigation bar. */
export function BottomInset({ extraHeight = 0 }: { extraHeight?: number }): ReactNode {
  return <View style={{ height: useSafeAreaInsets().bottom + extraHeight }} />;
}
