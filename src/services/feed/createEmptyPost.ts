import { DELETED_AUTHOR, FORUM_ORIGIN } from '../../constants/forum';
import type { Post } from '../../types/post';

export function createEmptyPost(id: string): Post {
  const permalink = `/comments/${id}/`;
  return {
    id,
    fullname: `t3_${id}`,
    permalink,
    url: FORUM_ORIGIN + permalink,
    isRemoved: false,
    isSelf: true,
    author: DELETED_AUTHOR,
    title: '',
    community: '',
    domain: '',
    selfText: '',
    selfTextHtml: '',
    score: 0,
    numComments: 0,
    createdUtc: 0,
    nsfw: false,
    spoiler: false,
    isPinned: false,
    communityIconUrl: null,
    flair: null,
    poll: null,
    crosspostSource: null,
    previews: [],
    media: { type: 'none', urls: [], items: [] },
  };
}
