import { useEffect, type ReactNode } from 'react';
import { PostWithComments } from '../components/comments/PostWithComments';
import { PostWithoutComments } from '../components/posts/PostWithoutComments';
import { Screen } from '../components/ui/Screen';
import { useAppDispatch } from '../hooks/storeHooks';
import { useSetting } from '../hooks/useSetting';
import type { ScreenProps } from '../navigation/routes';
import { markPostVisited } from '../store/historySlice';

export function PostScreen({ route: { params } }: ScreenProps<'Post'>): ReactNode {
  const dispatch = useAppDispatch();
  const [isAntisocial] = useSetting('antisocial');

  useEffect(() => {
    dispatch(markPostVisited(params.postId));
  }, [dispatch, params.postId]);

  return (
    <Screen>
      {isAntisocial ? <PostWithoutComments {...params} /> : <PostWithComments {...params} />}
    </Screen>
  );
}
