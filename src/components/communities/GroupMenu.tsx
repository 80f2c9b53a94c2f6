import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppDispatch, useAppSelector } from '../../hooks/storeHooks';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { selectFeedGroup, selectGroups } from '../../store/groups';
import { updateSession } from '../../store/sessionSlice';
import { selectSubscriptions } from '../../store/subscriptions';
import { MenuRadioRow, MenuRow } from '../ui/MenuRow';
import { SheetTitle } from '../ui/SheetTitle';

/** Chooses the communities of the feed. */
export function GroupMenu(): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { pushScreen } = useAppNavigation();
  const groups = useAppSelector(selectGroups);
  const feedGroup = useAppSelector(selectFeedGroup);
  const subscriptionCount = useAppSelector(selectSubscriptions).length;

  return (
    <>
      <SheetTitle title={t('groups.choose')} />
      <MenuRadioRow
        icon="home-variant-outline"
        label={t('groups.all')}
        description={t('communities.count', { count: subscriptionCount })}
        isSelected={!feedGroup}
        onPress={() => dispatch(updateSession({ feedGroupId: null }))}
      />
      {groups.map(({ id, name, communityNames }) => (
        <MenuRadioRow
          key={id}
          icon="folder-outline"
          label={name}
          description={t('communities.count', { count: communityNames.length })}
          isSelected={id === feedGroup?.id}
          onPress={() => dispatch(updateSession({ feedGroupId: id }))}
        />
      ))}
      <MenuRow
        icon="plus"
        label={t('groups.new')}
        labelColor="accent"
        onPress={() => pushScreen('Group', {})}
      />
    </>
  );
}
