import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppSelector } from '../../hooks/storeHooks';
import { useFollowActions } from '../../hooks/useFollowActions';
import { selectFollowedNames } from '../../store/subscriptions';
import { PillButton } from '../ui/PillButton';

export function FollowButton({ displayName: name }: { displayName: string }): ReactNode {
  const { t } = useTranslation();
  const { followCommunity, unfollowCommunity } = useFollowActions();
  const isFollowed = useAppSelector((state) => selectFollowedNames(state).has(name.toLowerCase()));

  return isFollowed ? (
    <PillButton
      size="small"
      variant="outlined"
      label={t('community.unfollow')}
      aria-label={t('community.unfollowNamed', { name })}
      onPress={() => unfollowCommunity(name)}
    />
  ) : (
    <PillButton
      size="small"
      label={t('community.follow')}
      aria-label={t('community.followNamed', { name })}
      onPress={() => followCommunity(name)}
    />
  );
}
