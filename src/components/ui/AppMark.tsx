import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import markImage from '../../assets/mark.png';
import { useSetting } from '../../hooks/useSetting';
import { commonStyles } from '../../styles/commonStyles';
import { accentColors } from '../../styles/palette';

/** The white flower on the reader's accent, equal in both themes. */
export function AppMark({ size }: { size: number }): ReactNode {
  const [accent] = useSetting('accent');
  const tileStyle = {
    width: size,
    height: size,
    borderRadius: size * 0.28,
    backgroundColor: accentColors[accent].light,
  };
  return (
    <View aria-hidden style={[commonStyles.centred, tileStyle]}>
      <Image source={markImage} style={{ width: size * 0.68, height: size * 0.68 }} />
    </View>
  );
}
