import { memo, useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { createStyleHook } from '../../hooks/useAppTheme';
import type { CollapseActions } from '../../hooks/useThreadScrolling';
import type { GetCommentBlocks } from '../../services/comments/createCommentBodyCache';
import { highlightMatches } from '../../services/richText/highlightMatches';
import type { Comment } from '../../types/comment';
import type { Post } from '../../types/post';
import { describeRichText } from '../richText/describeRichText';
import { RichText } from '../richText/RichText';
import { useRichTextControls } from '../richText/useRichTextControls';
import { getAccessibilityActionProps } from '../ui/getAccessibilityActionProps';
import { Touchable } from '../ui/Touchable';
import { CommentByline, type CommentPresentation } from './CommentByline';
import { describeComment } from './describeComment';
import { SwipeToCollapse } from './SwipeToCollapse';
import { ThreadIndent } from './ThreadIndent';

export interface CommentRowActions extends CollapseActions {
  getBlocks: GetCommentBlocks;
  openMenu: (comment: Comment) => void;
}

interface CommentRowProps extends CommentPresentation {
  post: Post;
  actions: CommentRowActions;
  searchText: string;
  activeOccurrenceIndex: number | null;
}

export const CommentRow = memo(function CommentRow({
  post,
  actions,
  searchText,
  activeOccurrenceIndex,
  ...presentation
}: CommentRowProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { comment, isCollapsed, isMuted, isNew } = presentation;
  const controls = useRichTextControls(post, comment.id);
  const isBodyVisible = !isCollapsed && !isMuted;

  const blocks = useMemo(() => {
    const bodyBlocks = isBodyVisible ? actions.getBlocks(comment) : [];
    return searchText
      ? highlightMatches(bodyBlocks, searchText, activeOccurrenceIndex)
      : bodyBlocks;
  }, [actions, comment, isBodyVisible, searchText, activeOccurrenceIndex]);

  const body = describeRichText(t, blocks, controls);
  const collapseBranch = (): void => actions.collapseBranch(comment.id);
  const openMenu = isMuted ? undefined : () => actions.openMenu(comment);

  return (
    <SwipeToCollapse onCollapse={collapseBranch}>
      <Touchable
        role="treeitem"
        aria-expanded={!isCollapsed}
        aria-label={describeComment(t, presentation, body.text)}
        {...getAccessibilityActionProps([
          ...body.actions,
          comment.depth > 0 && { label: t('comments.collapseThread'), onPress: collapseBranch },
          openMenu && { label: t('comments.options'), onPress: openMenu },
        ])}
        onPress={() => actions.setCommentCollapsed(comment.id, !isCollapsed)}
        onLongPress={openMenu}
        style={isNew && styles.newComment}
      >
        <ThreadIndent depth={comment.depth}>
          <CommentByline {...presentation} />
          {isBodyVisible && <RichText blocks={blocks} variant="body" controls={controls} />}
        </ThreadIndent>
      </Touchable>
    </SwipeToCollapse>
  );
});

const useStyles = createStyleHook(({ colors }) => ({
  newComment: { backgroundColor: colors.accentTint },
}));
