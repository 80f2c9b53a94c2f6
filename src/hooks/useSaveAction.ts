import { useTranslation } from 'react-i18next';
import { MAX_SAVED_POST_COUNT } from '../constants/limits';
import { useShowToast } from '../contexts/ToastContext';
import { savePost, selectSavedPostIds, unsavePost } from '../store/savedPosts';
import type { Action } from '../types/action';
import { useAppDispatch, useAppSelector } from './storeHooks';
import { useShowRemovalToast } from './useShowRemovalToast';

/** Returns the action that saves the post, or unsaves it when it is saved. */
export function useSaveAction(postId: string): Action {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const showToast = useShowToast();
  const showRemovalToast = useShowRemovalToast();
  const isSaved = useAppSelector((state) => selectSavedPostIds(state).has(postId));

  function addToSaved(): void {
    const isAdded = dispatch(savePost(postId));
    showToast(
      isAdded ? t('saved.added') : t('saved.limitReached', { limit: MAX_SAVED_POST_COUNT }),
    );
  }

  function removeFromSaved(): void {
    dispatch(unsavePost(postId));
    showRemovalToast(t('saved.removed'), { savedPosts: [{ id: postId }] });
  }

  return isSaved
    ? { icon: 'bookmark', label: t('saved.unsave'), onPress: removeFromSaved }
    : { icon: 'bookmark-outline', label: t('saved.save'), onPress: addToSaved };
}
