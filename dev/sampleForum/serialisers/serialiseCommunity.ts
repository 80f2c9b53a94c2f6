import type { ForumContext, JsonObject, SampleCommunity, Thing } from '../types';

function getIdentityFields(displayName: string): JsonObject {
  const id = displayName.toLowerCase();
  return {
    id,
    name: `t5_${id}`,
    display_name: displayName,
    display_name_prefixed: `r/${displayName}`,
    url: `/r/${displayName}/`,
  };
}

export function serialiseCommunity(community: SampleCommunity, context: ForumContext): Thing {
  return {
    kind: 't5',
    data: {
      ...getIdentityFields(community.displayName),
      title: community.title,
      public_description: community.description,
      subscribers: community.memberCount,
      community_icon: context.resolveMediaUrl(community.icon),
      icon_img: '',
      over18: false,
      subreddit_type: 'public',
    },
  };
}

export function serialisePrivateCommunity(displayName: string): Thing {
  return {
    kind: 't5',
    data: {
      ...getIdentityFields(displayName),
      title: displayName,
      public_description: '',
      subscribers: null,
      community_icon: '',
      icon_img: null,
      over18: null,
      subreddit_type: 'private',
    },
  };
}
