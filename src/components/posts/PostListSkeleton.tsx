import type { ReactNode } from 'react';
import { View } from 'react-native';
import { createStyleHook } from '../../hooks/useAppTheme';
import { useSetting } from '../../hooks/useSetting';
import { createBottomHairline } from '../../styles/commonStyles';
import { radius, spacing } from '../../styles/tokens';
import { AVATAR_SIZE } from '../communities/CommunityAvatar';
import { Skeleton, SkeletonBlock } from '../ui/Skeleton';

const ROW_COUNT = 6;

export function PostListSkeleton(): ReactNode {
  const styles = useStyles();
  const [layout] = useSetting('postLayout');
  const isCard = layout === 'card';
  return (
    <Skeleton>
      {Array.from({ length: ROW_COUNT }, (_, index) => (
        <View key={index} style={styles.row}>
          {isCard && (
            <SkeletonBlock width={AVATAR_SIZE} height={AVATAR_SIZE} borderRadius={radius.pill} />
          )}
          <View style={styles.lines}>
            <SkeletonBlock width="50%" height={12} />
            <SkeletonBlock />
            <SkeletonBlock width="70%" />
            {isCard && index % 2 === 0 && <SkeletonBlock height={160} borderRadius={radius.lg} />}
            <SkeletonBlock width="35%" height={12} />
          </View>
          {!isCard && <SkeletonBlock width={72} height={72} borderRadius={radius.md} />}
        </View>
      ))}
    </Skeleton>
  );
}

const useStyles = createStyleHook((theme) => ({
  row: { ...createBottomHairline(theme), flexDirection: 'row', gap: 10, padding: spacing.lg },
  lines: { flex: 1, gap: 10 },
}));
