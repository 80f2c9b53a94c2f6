import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { DELETED_AUTHOR } from '../../constants/forum';
import { useAppDispatch } from '../../hooks/storeHooks';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useMuteActions } from '../../hooks/useMuteActions';
import { useSaveAction } from '../../hooks/useSaveAction';
import { useSetting } from '../../hooks/useSetting';
import { useSystemActions } from '../../hooks/useSystemActions';
import { parseRedditUrl } from '../../services/forum/parseRedditUrl';
import { getPostUrl } from '../../services/forum/shareUrls';
import { markPostVisited } from '../../store/historySlice';
import type { Post } from '../../types/post';
import { ActionMenu } from '../ui/ActionMenu';
import { usePostReadingActions } from './usePostReadingActions';

interface PostMenuProps {
  post: Post;
  /** Given when a tap on the row does not open the post's detail. */
  onOpenPost?: () => void;
}

export function PostMenu({ post, onOpenPost }: PostMenuProps): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { pushScreen } = useAppNavigation();
  const { muteValue } = useMuteActions();
  const { shareUrl } = useSystemActions();
  const readingActions = usePostReadingActions(post);
  const saveAction = useSaveAction(post.id);
  const [isAntisocial] = useSetting('antisocial');
  const isThreadPageHidden = isAntisocial && parseRedditUrl(post.url) !== null;

  function openInBrowser(): void {
    dispatch(markPostVisited(post.id));
    pushScreen('Browser', { url: post.url });
  }

  return (
    <ActionMenu
      title={post.community}
      context={post.title}
      actions={[
        onOpenPost && { icon: 'post-outline', label: t('post.openPost'), onPress: onOpenPost },
        ...readingActions,
        saveAction,
        {
          icon: 'export-variant',
          label: t('post.shareLink'),
          onPress: () => shareUrl(getPostUrl(post)),
        },
        post.author !== DELETED_AUTHOR && {
          icon: 'account-off-outline',
          label: t('filters.muteAuthor'),
          onPress: () => muteValue('author', post.author),
        },
        !post.isSelf && {
          icon: 'web-off',
          label: t('filters.muteDomain'),
          onPress: () => muteValue('domain', post.domain),
        },
        !isThreadPageHidden && {
          icon: 'compass-outline',
          label: t('browser.openInBrowser'),
          onPress: openInBrowser,
        },
      ]}
    />
  );
}
