import { useScrollToTop } from '@react-navigation/native';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useMemo, useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAppSelector } from '../../hooks/storeHooks';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useFollowedCommunityDetails } from '../../hooks/useCommunityDetails';
import { selectSubscriptions } from '../../store/subscriptions';
import { spacing } from '../../styles/tokens';
import type { Subscription } from '../../types/envelope';
import { SectionLabel } from '../ui/SectionLabel';
import { StatusMessage } from '../ui/StatusMessage';
import { TextField } from '../ui/TextField';
import { GroupChips } from './GroupChips';
import { SubscriptionRow } from './SubscriptionRow';

/** A string is the title of a letter section. */
type SubscriptionListItem = string | Subscription;

function getSectionTitle({ name }: Subscription): string {
  return /^[a-z]/.exec(name)?.[0].toUpperCase() ?? '#';
}

function addSectionTitles(subscriptions: Subscription[]): SubscriptionListItem[] {
  return subscriptions.flatMap((subscription, index) => {
    const title = getSectionTitle(subscription);
    const previous = subscriptions[index - 1];
    return previous && getSectionTitle(previous) === title ? [subscription] : [title, subscription];
  });
}

export function SubscriptionList(): ReactNode {
  const { t } = useTranslation();
  const { pushScreen } = useAppNavigation();
  const listRef = useRef<FlashListRef<SubscriptionListItem>>(null);
  const subscriptions = useAppSelector(selectSubscriptions);
  const communitiesByName = useFollowedCommunityDetails();
  const [input, setInput] = useState('');
  const filterText = input.trim().toLowerCase();
  const items = useMemo(
    () => addSectionTitles(subscriptions.filter(({ name }) => name.includes(filterText))),
    [subscriptions, filterText],
  );
  useScrollToTop(listRef);

  return (
    <>
      <View style={styles.filter}>
        <TextField
          icon="magnify"
          label={t('communities.filter')}
          value={input}
          onChangeText={setInput}
        />
      </View>
      <FlashList
        ref={listRef}
        data={items}
        keyExtractor={(item) => (typeof item === 'string' ? item : item.name)}
        getItemType={(item) => typeof item}
        renderItem={({ item }) =>
          typeof item === 'string' ? (
            <SectionLabel title={item} />
          ) : (
            <SubscriptionRow
              displayName={item.displayName}
              community={communitiesByName.get(item.name)}
            />
          )
        }
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={styles.content}
        ListHeaderComponent={filterText ? null : <GroupChips />}
        ListEmptyComponent={
          <StatusMessage
            icon="magnify"
            title={t('communities.noMatchTitle')}
            message={t('communities.noMatchMessage')}
            buttons={[
              { label: t('addCommunity.title'), onPress: () => pushScreen('AddCommunity') },
            ]}
            placement="inline"
          />
        }
      />
    </>
  );
}

const styles = StyleSheet.create({
  filter: { paddingHorizontal: spacing.lg, paddingBottom: spacing.xs },
  content: { paddingBottom: spacing.lg },
});
