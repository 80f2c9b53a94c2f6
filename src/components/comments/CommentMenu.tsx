import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { DELETED_AUTHOR } from '../../constants/forum';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useMuteActions } from '../../hooks/useMuteActions';
import { useSystemActions } from '../../hooks/useSystemActions';
import { findParentComment } from '../../services/comments/commentTree';
import { getPostUrl } from '../../services/forum/shareUrls';
import { convertToPlainText } from '../../services/richText/convertToPlainText';
import type { Comment, Thread } from '../../types/comment';
import type { RichTextBlock } from '../../types/richText';
import { collapseWhitespace } from '../../utils/text';
import { ActionMenu } from '../ui/ActionMenu';

interface CommentMenuProps {
  thread: Thread;
  comment: Comment;
  blocks: RichTextBlock[];
}

export function CommentMenu({
  thread: { post, comments },
  comment,
  blocks,
}: CommentMenuProps): ReactNode {
  const { t } = useTranslation();
  const { pushScreen } = useAppNavigation();
  const { muteValue } = useMuteActions();
  const { copyText, shareUrl } = useSystemActions();

  return (
    <ActionMenu
      title={comment.author}
      context={collapseWhitespace(convertToPlainText(blocks, { revealSpoilers: false }))}
      actions={[
        {
          icon: 'image-outline',
          label: t('shareImage.title'),
          onPress: () =>
            pushScreen('ShareComment', {
              post,
              comment,
              parent: findParentComment(comments, comment),
            }),
        },
        {
          icon: 'export-variant',
          label: t('post.shareLink'),
          onPress: () => shareUrl(`${getPostUrl(post)}${comment.id}/`),
        },
        {
          icon: 'content-copy',
          label: t('comments.copyText'),
          onPress: () => copyText(convertToPlainText(blocks, { revealSpoilers: true })),
        },
        comment.author !== DELETED_AUTHOR && {
          icon: 'account-off-outline',
          label: t('filters.muteAuthor'),
          onPress: () => muteValue('author', comment.author),
        },
      ]}
    />
  );
}
