import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { formatAge, formatCount } from '../../localization/format';
import { countReplies } from '../../services/comments/commentTree';
import { commonStyles } from '../../styles/commonStyles';
import type { ColorName } from '../../styles/theme';
import type { Comment } from '../../types/comment';
import { AppText } from '../ui/AppText';
import { Badge } from '../ui/Badge';
import { Icon } from '../ui/Icon';

export interface CommentPresentation {
  comment: Comment;
  isCollapsed: boolean;
  isMuted: boolean;
  isNew: boolean;
}

function getAuthorColor({ comment, isCollapsed }: CommentPresentation): ColorName {
  if (comment.isSubmitter) return 'accent';
  if (comment.isModerator) return 'success';
  return isCollapsed ? 'secondaryText' : 'text';
}

function AuthorDetails(presentation: CommentPresentation): ReactNode {
  const { t } = useTranslation();
  const { comment } = presentation;
  const authorColor = getAuthorColor(presentation);
  const age = formatAge(t, comment.createdUtc);
  return (
    <View style={styles.details}>
      <View style={[styles.byline, commonStyles.shrink]}>
        <AppText
          variant="metadataName"
          color={authorColor}
          numberOfLines={1}
          style={commonStyles.shrink}
        >
          {comment.author}
        </AppText>
        {(comment.isSubmitter || comment.isModerator) && (
          <View>
            <Badge
              label={t(comment.isSubmitter ? 'comments.submitter' : 'comments.moderator')}
              color={authorColor}
            />
          </View>
        )}
        {comment.isPinned && <Icon name="pin" size={14} color="success" />}
      </View>
      <View style={[commonStyles.tightRow, commonStyles.shrink]}>
        {!comment.isScoreHidden && <Icon name="trending-up" size={14} />}
        <AppText variant="metadata" color="secondaryText" style={commonStyles.shrink}>
          {comment.isScoreHidden ? age : `${formatCount(t, comment.score)} · ${age}`}
        </AppText>
        {comment.isEdited && <Icon name="pencil-outline" size={13} />}
      </View>
    </View>
  );
}

export function CommentByline(presentation: CommentPresentation): ReactNode {
  const { t } = useTranslation();
  const { comment, isCollapsed, isMuted, isNew } = presentation;
  const hiddenCount = isCollapsed ? countReplies(comment) + (isMuted ? 0 : 1) : 0;

  return (
    <View style={styles.byline}>
      {isMuted ? (
        <>
          <Icon name="account-off-outline" size={16} />
          <AppText variant="metadata" color="secondaryText" style={commonStyles.shrink}>
            {t('comments.muted')}
          </AppText>
        </>
      ) : (
        <AuthorDetails {...presentation} />
      )}
      <View style={styles.trailing}>
        {isNew && !isCollapsed && (
          <AppText variant="label" color="accent">
            {t('comments.new')}
          </AppText>
        )}
        {hiddenCount > 0 && (
          <Badge icon="unfold-more-horizontal" label={formatCount(t, hiddenCount)} />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  byline: { ...commonStyles.row, gap: 6 },
  details: { ...commonStyles.wrappingRow, flex: 1, rowGap: 0 },
  trailing: { marginLeft: 'auto' },
});
