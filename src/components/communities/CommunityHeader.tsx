import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { formatMemberCount } from '../../localization/format';
import { commonStyles } from '../../styles/commonStyles';
import { spacing } from '../../styles/tokens';
import { AppText } from '../ui/AppText';
import { CommunityAvatar } from './CommunityAvatar';
import type { CommunityRowProps } from './CommunityRow';
import { FollowButton } from './FollowButton';

export function CommunityHeader({
  displayName,
  community,
  children,
}: CommunityRowProps & { children?: ReactNode }): ReactNode {
  const { t } = useTranslation();
  return (
    <View style={styles.header}>
      <View style={styles.identity}>
        <CommunityAvatar name={displayName} iconUrl={community?.iconUrl} size={56} />
        <View style={styles.details}>
          <View style={commonStyles.shrink}>
            <AppText variant="screenTitle">{displayName}</AppText>
            {community?.memberCount ? (
              <AppText variant="metadata" color="secondaryText">
                {formatMemberCount(t, community.memberCount)}
              </AppText>
            ) : null}
          </View>
          <FollowButton displayName={displayName} />
        </View>
      </View>
      {community?.description ? (
        <AppText color="secondaryText" numberOfLines={2}>
          {community.description}
        </AppText>
      ) : null}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { ...commonStyles.paddedColumn, paddingBottom: spacing.sm },
  identity: { ...commonStyles.row, gap: spacing.md },
  details: { ...commonStyles.wrappingRow, flex: 1, justifyContent: 'space-between', rowGap: 0 },
});
