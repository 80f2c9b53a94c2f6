import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { MAX_SHARE_CARD_TEXT_LENGTH } from '../constants/limits';
import { formatAge } from '../localization/format';
import { getCardText, redactText } from '../services/commentImage/getCardText';
import { accentColors, baseColors, type ColorScheme } from '../styles/palette';
import type { Comment } from '../types/comment';
import type { CommentCard, CommentCardEntry } from '../types/commentImage';
import type { Post } from '../types/post';
import { useSetting } from './useSetting';

export interface CardOptions {
  scheme: ColorScheme;
  includeParent: boolean;
  hideUsernames: boolean;
  revealSpoilers: boolean;
}

const MAX_PARENT_TEXT_LENGTH = 400;

export function useCommentCard(
  post: Post,
  comment: Comment,
  parent: Comment | null,
  options: CardOptions,
): CommentCard {
  const { t } = useTranslation();
  const [accent] = useSetting('accent');

  return useMemo(() => {
    const placeholders = t('shareImage.placeholders', { returnObjects: true });

    function createEntry(source: Comment, maxLength: number): CommentCardEntry {
      const age = formatAge(t, source.createdUtc);
      return {
        author: options.hideUsernames ? t('shareImage.hiddenAuthor') : source.author,
        metadata: source.isScoreHidden
          ? age
          : `${t('post.score', { count: source.score })} · ${age}`,
        text: getCardText(source, { ...options, maxLength, placeholders }),
      };
    }

    return {
      community: `r/${post.community}`,
      postTitle: redactText(post.title, { ...options, placeholders }),
      parent: parent && options.includeParent ? createEntry(parent, MAX_PARENT_TEXT_LENGTH) : null,
      comment: createEntry(comment, MAX_SHARE_CARD_TEXT_LENGTH),
      colors: { ...baseColors[options.scheme], accent: accentColors[accent][options.scheme] },
    };
  }, [post, comment, parent, options, accent, t]);
}
