import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { SUGGESTED_COMMUNITY_NAMES } from '../../constants/forum';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useFollowActions } from '../../hooks/useFollowActions';
import { commonStyles } from '../../styles/commonStyles';
import { spacing } from '../../styles/tokens';
import { PillButton } from '../ui/PillButton';
import { SectionLabel } from '../ui/SectionLabel';
import { StatusMessage } from '../ui/StatusMessage';

/** The feed of a reader who follows no community. */
export function EmptyFeed(): ReactNode {
  const { t } = useTranslation();
  const { openTab, pushScreen } = useAppNavigation();
  const { followCommunity } = useFollowActions();

  return (
    <ScrollView>
      <StatusMessage
        icon="sprout-outline"
        title={t('feed.emptyTitle')}
        message={t('feed.emptyMessage')}
        buttons={[
          { label: t('tabs.communities'), onPress: () => openTab('Communities') },
          { label: t('import.title'), onPress: () => pushScreen('Import') },
        ]}
      />
      <SectionLabel title={t('feed.suggestions')} style={commonStyles.centredText} />
      <View style={styles.suggestions}>
        {SUGGESTED_COMMUNITY_NAMES.map((name) => (
          <PillButton
            key={name}
            aria-label={t('community.followNamed', { name })}
            size="small"
            variant="tinted"
            icon="plus"
            label={name}
            onPress={() => followCommunity(name)}
          />
        ))}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  suggestions: {
    ...commonStyles.wrappingRow,
    rowGap: 0,
    justifyContent: 'center',
    alignSelf: 'center',
    maxWidth: 420,
    paddingHorizontal: spacing.xxl,
    paddingVertical: spacing.sm,
  },
});
