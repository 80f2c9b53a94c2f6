import type { ReactNode } from 'react';
import { isForumMediaHost } from '../../services/forum/isForumMediaUrl';
import { isRedditHost } from '../../services/forum/parseRedditUrl';
import type { Post } from '../../types/post';
import { DomainLabel } from './DomainLabel';

/** The domain of media that another site hosts. */
export function MediaSourceLabel({ post: { media, domain } }: { post: Post }): ReactNode {
  if (media.type === 'none' || isForumMediaHost(domain) || isRedditHost(domain)) return null;
  return <DomainLabel domain={domain} />;
}
