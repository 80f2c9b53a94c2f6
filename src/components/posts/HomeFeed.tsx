import { useMemo, type ReactNode } from 'react';
import { useHomeFeedPages } from '../../hooks/useHomeFeedPages';
import { useSetting } from '../../hooks/useSetting';
import { NoPostsMessage } from './NoPostsMessage';
import { PostList } from './PostList';
import { SortTabs } from './SortTabs';

interface HomeFeedProps {
  communityNames: string[];
  groupId: string | undefined;
}

export function HomeFeed({ communityNames, groupId }: HomeFeedProps): ReactNode {
  const [sort, setSort] = useSetting('feedSort');
  const [topRange, setTopRange] = useSetting('topRange');
  const activeRange = sort === 'top' ? topRange : undefined;
  const query = useMemo(
    () => ({ communityNames, sort, topRange: activeRange }),
    [communityNames, sort, activeRange],
  );
  const listKey = `${groupId ?? 'all'}/${sort}/${activeRange ?? ''}`;
  const postPages = useHomeFeedPages(query, listKey, groupId === undefined);

  return (
    <>
      <SortTabs
        sort={sort}
        topRange={topRange}
        onSortChange={setSort}
        onTopRangeChange={setTopRange}
      />
      <PostList
        postPages={postPages}
        view="feed"
        listKey={listKey}
        emptyState={<NoPostsMessage onRefresh={postPages.startRefresh} />}
      />
    </>
  );
}
