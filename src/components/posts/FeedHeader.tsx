import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSheet } from '../../contexts/SheetContext';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { commonStyles } from '../../styles/commonStyles';
import { MIN_TOUCH_SIZE, radius, spacing } from '../../styles/tokens';
import { GroupMenu } from '../communities/GroupMenu';
import { AppMark } from '../ui/AppMark';
import { HeaderBar, HeaderTitle } from '../ui/HeaderBar';
import { Icon } from '../ui/Icon';
import { IconButton } from '../ui/IconButton';
import { Touchable } from '../ui/Touchable';
import { FeedMenu } from './FeedMenu';

interface FeedHeaderProps {
  groupName: string | undefined;
  hasCommunities: boolean;
}

export function FeedHeader({ groupName, hasCommunities }: FeedHeaderProps): ReactNode {
  const { t } = useTranslation();
  const { openSheet } = useSheet();
  const { pushScreen } = useAppNavigation();

  return (
    <HeaderBar hasSeparator={!hasCommunities}>
      <View style={styles.leading}>
        <AppMark size={30} />
        {hasCommunities || groupName ? (
          <Touchable
            aria-label={t('groups.choose')}
            accessibilityHint={groupName}
            onPress={() => openSheet(<GroupMenu />)}
            style={styles.title}
          >
            <HeaderTitle title={groupName ?? t('tabs.feed')} />
            <Icon name="chevron-down" size={20} />
          </Touchable>
        ) : (
          <View style={styles.title}>
            <HeaderTitle title={t('app.name')} />
          </View>
        )}
      </View>
      <IconButton
        icon="bookmark-outline"
        label={t('saved.title')}
        onPress={() => pushScreen('Saved')}
      />
      <IconButton
        icon="dots-horizontal-circle-outline"
        label={t('feed.options')}
        onPress={() => openSheet(<FeedMenu />)}
      />
    </HeaderBar>
  );
}

const styles = StyleSheet.create({
  leading: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 2, paddingLeft: spacing.md },
  title: {
    ...commonStyles.row,
    gap: 2,
    flexShrink: 1,
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: spacing.sm,
    borderRadius: radius.md,
  },
});
