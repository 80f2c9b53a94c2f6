import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../contexts/ServicesContext';
import { useSheet } from '../../contexts/SheetContext';
import { useAppSelector } from '../../hooks/storeHooks';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { createStyleHook } from '../../hooks/useAppTheme';
import { usePostOpeners } from '../../hooks/usePostOpeners';
import { useSourceRating } from '../../hooks/useSourceRating';
import { selectVisitedPostIds } from '../../store/historySlice';
import { selectSettings } from '../../store/syncedSlice';
import { createBottomHairline } from '../../styles/commonStyles';
import type { Post } from '../../types/post';
import type { ListView } from '../../types/settings';
import { getAccessibilityActionProps } from '../ui/getAccessibilityActionProps';
import { Touchable } from '../ui/Touchable';
import { PostMenu } from './PostMenu';
import { PostRowContent } from './PostRowContent';
import { ReliabilitySheet } from './ReliabilitySheet';
import { usePostDescription } from './usePostDescription';

export const PostRow = memo(function PostRow({
  post,
  view,
}: {
  post: Post;
  view: ListView;
}): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { haptics } = useServices();
  const { openSheet } = useSheet();
  const { pushScreen } = useAppNavigation();
  const openers = usePostOpeners(post);
  const sourceRating = useSourceRating(post);
  const tapAction = useAppSelector(
    (state) => selectSettings(state).tapAction[view === 'saved' ? 'feed' : view],
  );
  const isVisited = useAppSelector(
    (state) => view !== 'saved' && selectVisitedPostIds(state).has(post.id),
  );
  const showsCommunity = view === 'feed' || view === 'saved';

  function openMenu(): void {
    haptics.triggerImpact();
    openSheet(
      <PostMenu post={post} onOpenPost={tapAction === 'comments' ? undefined : openers.comments} />,
    );
  }
  const openCommunity = (): void => pushScreen('Community', { name: post.community });

  const accessibilityActions = [
    { label: t('post.openPost'), onPress: openers.comments },
    !post.isSelf && {
      label: t(`tapActions.${post.media.type === 'none' ? 'link' : 'media'}`),
      onPress: openers.link,
    },
    showsCommunity && {
      label: t('post.openCommunity', { name: post.community }),
      onPress: openCommunity,
    },
    sourceRating && {
      label: t('ratings.about'),
      onPress: () => openSheet(<ReliabilitySheet sourceRating={sourceRating} />),
    },
    { label: t('post.options'), onPress: openMenu },
  ];

  return (
    <Touchable
      role="link"
      aria-label={usePostDescription(post, isVisited)}
      {...getAccessibilityActionProps(accessibilityActions)}
      onPress={openers[tapAction]}
      onLongPress={openMenu}
      style={styles.row}
    >
      <PostRowContent
        post={post}
        isVisited={isVisited}
        openers={openers}
        onOpenCommunity={showsCommunity ? openCommunity : undefined}
        onOpenMenu={openMenu}
      />
    </Touchable>
  );
});

const useStyles = createStyleHook((theme) => ({ row: createBottomHairline(theme) }));
