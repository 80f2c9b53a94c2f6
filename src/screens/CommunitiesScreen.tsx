import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { SubscriptionList } from '../components/communities/SubscriptionList';
import { HeaderTitle } from '../components/ui/HeaderBar';
import { PillButton } from '../components/ui/PillButton';
import { Screen } from '../components/ui/Screen';
import { StatusMessage } from '../components/ui/StatusMessage';
import { useAppSelector } from '../hooks/storeHooks';
import { useAppNavigation } from '../hooks/useAppNavigation';
import { selectSubscriptions } from '../store/subscriptions';
import { commonStyles } from '../styles/commonStyles';
import { spacing } from '../styles/tokens';

export function CommunitiesScreen(): ReactNode {
  const { t } = useTranslation();
  const { pushScreen } = useAppNavigation();
  const hasSubscriptions = useAppSelector((state) => selectSubscriptions(state).length > 0);
  const openAddScreen = (): void => pushScreen('AddCommunity');

  return (
    <Screen>
      <View style={styles.header}>
        <View style={styles.title}>
          <HeaderTitle title={t('tabs.communities')} />
        </View>
        <View style={commonStyles.wrappingRow}>
          <PillButton
            size="small"
            variant="outlined"
            label={t('import.title')}
            onPress={() => pushScreen('Import')}
          />
          <PillButton size="small" icon="plus" label={t('common.add')} onPress={openAddScreen} />
        </View>
      </View>
      {hasSubscriptions ? (
        <SubscriptionList />
      ) : (
        <ScrollView>
          <StatusMessage
            icon="account-group-outline"
            title={t('communities.emptyTitle')}
            message={t('communities.emptyMessage')}
            buttons={[{ label: t('addCommunity.title'), onPress: openAddScreen }]}
          />
        </ScrollView>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: {
    ...commonStyles.wrappingRow,
    justifyContent: 'space-between',
    rowGap: 0,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.xs,
  },
  title: { justifyContent: 'center', minHeight: 52 },
});
