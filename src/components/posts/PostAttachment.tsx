import type { ReactNode } from 'react';
import type { PostOpeners } from '../../hooks/usePostOpeners';
import { useConcealment } from '../../hooks/useConcealment';
import type { Post } from '../../types/post';
import { MediaPreview } from '../media/MediaPreview';
import { LinkCard } from './LinkCard';
import { MediaSourceLabel } from './MediaSourceLabel';
import { PollResults } from './PollResults';

interface PostAttachmentProps {
  post: Post;
  width: number;
  openers: PostOpeners;
  onLongPress?: () => void;
}

/** The media, link card or poll of a post. */
export function PostAttachment({
  post,
  width,
  openers,
  onLongPress,
}: PostAttachmentProps): ReactNode {
  const { concealment } = useConcealment(post);
  if (post.media.type !== 'none') {
    return (
      <>
        <MediaPreview
          items={post.media.items}
          width={width}
          concealment={concealment}
          onPress={openers.media}
          onLongPress={onLongPress}
        />
        <MediaSourceLabel post={post} />
      </>
    );
  }
  if (!post.isSelf)
    return <LinkCard post={post} width={width} onPress={openers.link} onLongPress={onLongPress} />;
  return post.poll && !concealment && <PollResults poll={post.poll} />;
}
