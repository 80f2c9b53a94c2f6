import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppDispatch, useAppSelector } from '../../hooks/storeHooks';
import { useSetting } from '../../hooks/useSetting';
import { useShowUndoToast } from '../../hooks/useShowUndoToast';
import { addVisitedPosts, clearVisitedPosts, selectVisitedPosts } from '../../store/historySlice';
import { FEED_SORTS } from '../../types/settings';
import { HideVisitedRow } from '../settings/FilterRows';
import { MenuRadioRow, MenuRow } from '../ui/MenuRow';
import { SectionLabel } from '../ui/SectionLabel';
import { SheetTitle } from '../ui/SheetTitle';

const SORT_ICONS = { hot: 'fire', new: 'clock-outline', top: 'trophy-outline' } as const;

export function FeedMenu(): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const showUndoToast = useShowUndoToast();
  const [feedSort, setFeedSort] = useSetting('feedSort');
  const visitedPosts = useAppSelector(selectVisitedPosts);

  function resetVisitedPosts(): void {
    dispatch(clearVisitedPosts());
    showUndoToast(t('feed.visitedWasReset'), () => dispatch(addVisitedPosts(visitedPosts)));
  }

  return (
    <>
      <SheetTitle title={t('feed.options')} />
      <SectionLabel title={t('feed.sortBy')} />
      {FEED_SORTS.map((sort) => (
        <MenuRadioRow
          key={sort}
          icon={SORT_ICONS[sort]}
          label={t(`feed.sorts.${sort}`)}
          isSelected={sort === feedSort}
          onPress={() => setFeedSort(sort)}
        />
      ))}
      <SectionLabel title={t('feed.visitedPosts')} />
      <HideVisitedRow />
      <MenuRow
        icon="restore"
        label={t('feed.resetVisited')}
        description={t('feed.visitedCount', { count: visitedPosts.length })}
        disabled={visitedPosts.length === 0}
        onPress={resetVisitedPosts}
      />
    </>
  );
}
