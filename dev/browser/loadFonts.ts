import regularFont from '@expo-google-fonts/inter/400Regular/Inter_400Regular.ttf';
import italicFont from '@expo-google-fonts/inter/400Regular_Italic/Inter_400Regular_Italic.ttf';
import mediumFont from '@expo-google-fonts/inter/500Medium/Inter_500Medium.ttf';
import semiBoldFont from '@expo-google-fonts/inter/600SemiBold/Inter_600SemiBold.ttf';
import boldFont from '@expo-google-fonts/inter/700Bold/Inter_700Bold.ttf';
import extraBoldFont from '@expo-google-fonts/inter/800ExtraBold/Inter_800ExtraBold.ttf';
import iconFont from '@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf';
import { Asset } from 'expo-asset';
import { FONT_FAMILY } from '../../src/styles/tokens';

async function loadFont(
  family: string,
  assetId: number,
  descriptors?: FontFaceDescriptors,
): Promise<void> {
  const font = new FontFace(family, `url("${Asset.fromModule(assetId).uri}")`, descriptors);
  document.fonts.add(await font.load());
}

/** Loads the fonts that the native projects embed. */
export async function loadFonts(): Promise<void> {
  await Promise.all([
    loadFont(FONT_FAMILY, regularFont, { weight: '400' }),
    loadFont(FONT_FAMILY, italicFont, { weight: '400', style: 'italic' }),
    loadFont(FONT_FAMILY, mediumFont, { weight: '500' }),
    loadFont(FONT_FAMILY, semiBoldFont, { weight: '600' }),
    loadFont(FONT_FAMILY, boldFont, { weight: '700' }),
    loadFont(FONT_FAMILY, extraBoldFont, { weight: '800' }),
    loadFont('MaterialDesignIcons', iconFont),
  ]);
}
