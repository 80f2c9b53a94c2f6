import { Image } from 'expo-image';
import { useState, type ReactNode } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { useAppTheme } from '../../hooks/useAppTheme';
import { commonStyles } from '../../styles/commonStyles';
import { getCyclicColor } from '../../styles/palette';
import { FONT_FAMILY, radius } from '../../styles/tokens';

interface CommunityAvatarProps {
  name: string;
  iconUrl?: string | null;
  size?: number;
}

export const AVATAR_SIZE = 36;

function hashName(name: string): number {
  return [...name.toLowerCase()].reduce((hash, character) => hash + character.charCodeAt(0), 0);
}

/** The community's icon, or its initial on a tint derived from `name`. */
export function CommunityAvatar({
  name,
  iconUrl,
  size = AVATAR_SIZE,
}: CommunityAvatarProps): ReactNode {
  const [failedUrl, setFailedUrl] = useState<string>();
  const color = getCyclicColor(hashName(name), useAppTheme().scheme);

  return (
    <View
      aria-hidden
      style={[styles.avatar, { width: size, height: size, backgroundColor: `${color}24` }]}
    >
      {iconUrl && iconUrl !== failedUrl ? (
        <Image
          source={{ uri: iconUrl }}
          recyclingKey={iconUrl}
          cachePolicy="memory"
          onError={() => setFailedUrl(iconUrl)}
          style={StyleSheet.absoluteFill}
        />
      ) : (
        <Text allowFontScaling={false} style={[styles.initial, { color, fontSize: size * 0.44 }]}>
          {/[a-z\d]/i.exec(name)?.[0].toUpperCase()}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: { ...commonStyles.centred, borderRadius: radius.pill, overflow: 'hidden' },
  initial: { fontFamily: FONT_FAMILY, fontWeight: '700' },
});
