import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { Comment } from '../types/comment';
import type { MuteKind } from '../types/envelope';
import type { MediaItem, Post } from '../types/post';

export type TabRoutes = {
  Feed: undefined;
  Communities: undefined;
  Settings: undefined;
};

export type StackRoutes = {
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  Community: { name: string };
  Post: {
    postId: string;
    /** Roots the thread at this comment. */
    commentId?: string;
    /** Shown until the thread loads. */
    initialPost?: Post;
    /** Replaces the stored time of the previous visit, which the parent thread has updated. */
    previousVisitAt?: number | null;
  };
  MediaViewer: { items: MediaItem[]; post?: Post };
  Browser: { url: string };
  Reader: { url: string };
  ShareComment: { post: Post; comment: Comment; parent: Comment | null };
  Saved: undefined;
  AddCommunity: undefined;
  Import: undefined;
  Group: { groupId?: string };
  Filters: undefined;
  FilterList: { kind: MuteKind };
  Display: undefined;
  RedditAccess: undefined;
  About: undefined;
};

export type ScreenProps<Name extends keyof StackRoutes> = NativeStackScreenProps<StackRoutes, Name>;
