/** Builds minimal response bodies in Reddit's format for tests and benchmarks. */

type Fields = Record<string, unknown>;

export interface Thing {
  kind: string;
  data: Fields;
}

export function createPostThing(id: string, fields: Fields = {}): Thing {
  return {
    kind: 't3',
    data: {
      id,
      title: `Post ${id}`,
      author: 'alice',
      subreddit: 'science',
      permalink: `/r/science/comments/${id}/post/`,
      url: `https://site.example/${id}`,
      domain: 'site.example',
      score: 10,
      num_comments: 2,
      created_utc: 1_790_000_000,
      ...fields,
    },
  };
}

export function createListingBody(children: unknown[], after: string | null = null): Thing {
  return { kind: 'Listing', data: { after, children } };
}

/** Sets the parent of each of `replies` to the created comment. */
export function createCommentThing(id: string, fields: Fields = {}, replies: Thing[] = []): Thing {
  const children = replies.map(({ kind, data }) => ({
    kind,
    data: { ...data, parent_id: `t1_${id}` },
  }));
  return {
    kind: 't1',
    data: {
      id,
      parent_id: 't3_p1',
      author: 'bob',
      body: `Comment ${id}`,
      body_html: `<div class="md"><p>Comment ${id}</p></div>`,
      score: 5,
      created_utc: 1_790_000_000,
      replies: children.length > 0 ? createListingBody(children) : '',
      ...fields,
    },
  };
}

/** Without `ids`, this is the stub that continues a thread. */
export function createMoreThing(ids: string[], fields: Fields = {}): Thing {
  return {
    kind: 'more',
    data: { id: ids[0] ?? '_', parent_id: 't3_p1', count: ids.length, children: ids, ...fields },
  };
}

export function createThreadBody(comments: unknown[], post = createPostThing('p1')): Thing[] {
  return [createListingBody([post]), createListingBody(comments)];
}
