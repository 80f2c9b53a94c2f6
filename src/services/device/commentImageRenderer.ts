import regularFont from '@expo-google-fonts/inter/400Regular/Inter_400Regular.ttf';
import boldFont from '@expo-google-fonts/inter/700Bold/Inter_700Bold.ttf';
import { Asset } from 'expo-asset';
import type { CommentImageRenderer } from '../../types/commentImage';
import { renderCommentCard } from '../commentImage/renderCommentCard';

/** Loads Skia on first use, so that a cold start does not evaluate it. */
export const commentImageRenderer: CommentImageRenderer = {
  async renderPng(card) {
    const skiaModule = await import('@shopify/react-native-skia');
    const fontAssets = await Asset.loadAsync([regularFont, boldFont]);
    const fonts = await Promise.all(
      fontAssets.map(({ localUri, uri }) => skiaModule.Skia.Data.fromURI(localUri ?? uri)),
    );
    return renderCommentCard(skiaModule, fonts, card);
  },
};
