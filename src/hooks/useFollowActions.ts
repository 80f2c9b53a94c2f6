import { useTranslation } from 'react-i18next';
import { MAX_SUBSCRIPTION_COUNT } from '../constants/limits';
import { useShowToast } from '../contexts/ToastContext';
import { followCommunities, unfollowCommunity } from '../store/subscriptions';
import { useAppDispatch } from './storeHooks';
import { useShowRemovalToast } from './useShowRemovalToast';

interface FollowActions {
  /** Returns false when the subscription limit is reached. */
  followCommunity: (displayName: string) => boolean;
  unfollowCommunity: (displayName: string) => void;
}

export function useFollowActions(): FollowActions {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const showToast = useShowToast();
  const showRemovalToast = useShowRemovalToast();

  return {
    followCommunity(displayName) {
      const isOverLimit = dispatch(followCommunities([displayName])).overLimitNames.length > 0;
      if (isOverLimit) showToast(t('communities.limitReached', { limit: MAX_SUBSCRIPTION_COUNT }));
      return !isOverLimit;
    },

    unfollowCommunity(displayName) {
      const removedRecords = dispatch(unfollowCommunity(displayName));
      showRemovalToast(t('communities.unfollowed', { name: displayName }), removedRecords);
    },
  };
}
