import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import { createStyleHook } from '../../hooks/useAppTheme';
import { useFollowActions } from '../../hooks/useFollowActions';
import { commonStyles } from '../../styles/commonStyles';
import { spacing } from '../../styles/tokens';
import { AppText } from '../ui/AppText';
import { getAccessibilityActionProps } from '../ui/getAccessibilityActionProps';
import { Touchable } from '../ui/Touchable';
import { CommunityRow, type CommunityRowProps } from './CommunityRow';

export function SubscriptionRow({ displayName, community }: CommunityRowProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { unfollowCommunity } = useFollowActions();
  const unfollowAction = {
    label: t('community.unfollow'),
    onPress: () => unfollowCommunity(displayName),
  };

  const renderUnfollowButton = (): ReactNode => (
    <Touchable
      aria-label={t('community.unfollowNamed', { name: displayName })}
      feedback="fade"
      onPress={unfollowAction.onPress}
      style={styles.unfollowButton}
    >
      <AppText variant="control" color="onAccent">
        {unfollowAction.label}
      </AppText>
    </Touchable>
  );

  // The key resets the swipe position when the list recycles the row.
  return (
    <Swipeable key={displayName} overshootRight={false} renderRightActions={renderUnfollowButton}>
      <View style={styles.row}>
        <CommunityRow
          displayName={displayName}
          community={community}
          {...getAccessibilityActionProps([unfollowAction])}
        />
      </View>
    </Swipeable>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  row: { backgroundColor: colors.background },
  unfollowButton: {
    ...commonStyles.centred,
    paddingHorizontal: spacing.xl,
    backgroundColor: colors.danger,
  },
}));
