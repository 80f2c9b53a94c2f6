import { useTranslation } from 'react-i18next';
import { useSheet } from '../../contexts/SheetContext';
import { useAppDispatch } from '../../hooks/storeHooks';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { getSummarySource, isArticlePost } from '../../services/summaries/getSummarySource';
import { markPostVisited } from '../../store/historySlice';
import type { Action } from '../../types/action';
import type { Post } from '../../types/post';
import { omitAbsent } from '../../utils/array';
import { SummarySheet } from '../summaries/SummarySheet';

/** Returns Summarise and Read article, each only where it applies to `post`. */
export function usePostReadingActions(post: Post): Action[] {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { openSheet } = useSheet();
  const { pushScreen } = useAppNavigation();
  const source = getSummarySource(post);

  function openReader(): void {
    dispatch(markPostVisited(post.id));
    pushScreen('Reader', { url: post.url });
  }
  const onReadArticle = isArticlePost(post) ? openReader : undefined;

  return omitAbsent<Action>([
    source && {
      icon: 'creation-outline',
      label: t('summary.summarise'),
      onPress: () =>
        openSheet(
          <SummarySheet source={source} title={post.title} onReadArticle={onReadArticle} />,
        ),
    },
    onReadArticle && {
      icon: 'text-box-outline',
      label: t('reader.readArticle'),
      onPress: onReadArticle,
    },
  ]);
}
