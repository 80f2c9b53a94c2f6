import axios from 'axios';
import { createFakeHttpAdapter } from '../fakes/createFakeHttpAdapter';
import { createSampleForum } from './createSampleForum';

interface Thing {
  kind: string;
  data: {
    id: string;
    depth: number;
    children: string[];
    replies?: Listing | '';
    [field: string]: unknown;
  };
}

interface Listing {
  data: { after: string | null; children: Thing[] };
}

const client = axios.create({
  baseURL: 'https://oauth.reddit.com',
  adapter: createFakeHttpAdapter(createSampleForum({ now: 1_800_000_000_000 })),
});

async function fetchListing(url: string): Promise<Listing['data']> {
  return (await client.get<Listing>(url)).data.data;
}

async function fetchComments(url: string): Promise<Thing[]> {
  const [, comments] = (await client.get<[Listing, Listing]>(url)).data;
  return flattenThings(comments.data.children);
}

async function fetchMoreChildren(commentIds: string[]): Promise<Thing[]> {
  const url = `/api/morechildren?link_id=t3_sci001&children=${commentIds.join(',')}`;
  return (await client.get<{ json: { data: { things: Thing[] } } }>(url)).data.json.data.things;
}

function flattenThings(things: Thing[]): Thing[] {
  return things.flatMap((thing) => [
    thing,
    ...flattenThings(thing.data.replies ? thing.data.replies.data.children : []),
  ]);
}

function getIds(things: Thing[]): string[] {
  return things.map((thing) => thing.data.id);
}

describe('listings', () => {
  it('opens Hot with a link, an image, a text post and a gallery', async () => {
    const { children } = await fetchListing('/r/aww+books+hiking+news+science/hot?limit=4');

    expect(getIds(children)).toEqual(['sci001', 'aww001', 'bok001', 'hik001']);
  });

  it('gives the same answer on the public and OAuth origins', async () => {
    const publicListing = await fetchListing('https://www.reddit.com/r/cooking/new.json');

    expect(publicListing).toEqual(await fetchListing('/r/Cooking/new'));
  });

  it('paginates 15 posts at a time without duplicates', async () => {
    const firstPage = await fetchListing('/r/aww+books+science/new?limit=100');
    const lastPage = await fetchListing(`/r/aww+books+science/new?after=${firstPage.after}`);

    expect([firstPage.children.length, lastPage.children.length]).toEqual([15, 7]);
    expect(new Set(getIds([...firstPage.children, ...lastPage.children])).size).toBe(22);
    expect(lastPage.after).toBeNull();
  });

  it("puts the pinned post first in one community's Hot listing", async () => {
    const { children } = await fetchListing('/r/science/hot?limit=2');

    expect(getIds(children)).toEqual(['sci007', 'sci001']);
  });

  it.each([
    ['hour', 'aww006'],
    ['day', 'aww001'],
    ['all', 'aww007'],
  ])('limits Top to the range %s', async (range, expectedId) => {
    const { children } = await fetchListing(`/r/aww/top?limit=1&t=${range}`);

    expect(getIds(children)).toEqual([expectedId]);
  });

  it('adds the community icon when sr_detail is true', async () => {
    const { children } = await fetchListing('/r/aww/hot?sr_detail=true');

    expect(children[0]?.data.sr_detail).toMatchObject({
      community_icon: 'https://preview.redd.it/icon-aww.webp',
    });
  });
});

describe('search and look-up', () => {
  it.each([
    ['/r/science/search?q=SEAGRASS+fish', ['sci001']],
    ['/r/books/search?q=seagrass', []],
    ['/subreddits/search?q=garden', ['gardening', 'space']],
    ['/api/info?id=t3_bok001,t3_missing', ['bok001']],
    ['/api/info?sr_name=Books,missing', ['books']],
  ])('answers %s with %j', async (url, expectedIds) => {
    const { children } = await fetchListing(url);

    expect(getIds(children)).toEqual(expectedIds);
  });
});

describe('threads', () => {
  it('replaces replies below depth 9 with a continue-thread stub', async () => {
    const things = await fetchComments('/comments/sci001');

    expect(things.filter(({ data }) => data.depth > 9)).toMatchObject([
      { kind: 'more', data: { id: '_', count: 0, parent_id: 't1_sci001c20' } },
    ]);
  });

  it('restarts depth at 0 in a continued thread', async () => {
    const things = await fetchComments('/comments/sci001/_/sci001c20');

    expect(things.map(({ data }) => data.depth)).toEqual([0, 1, 2, 3, 4]);
  });

  it('returns more children with their descendants in pre-order', async () => {
    const things = await fetchMoreChildren(['sci001c8', 'sci001c10']);

    expect(getIds(things)).toEqual(['sci001c8', 'sci001c9', 'sci001c10']);
  });

  it.each(['confidence', 'top', 'new', 'controversial', 'old', 'qa'])(
    'serves num_comments comments in total with the sort %s',
    async (sort) => {
      const { children: posts } = await fetchListing('/api/info?id=t3_sci001');
      const things = await fetchComments(`/comments/sci001?sort=${sort}`);
      const stubs = things.filter(({ kind }) => kind === 'more');
      things.push(...(await fetchMoreChildren(stubs.flatMap(({ data }) => data.children))));
      things.push(...(await fetchComments('/comments/sci001/_/sci001c20')).slice(1));

      expect(things.filter(({ kind }) => kind === 't1').length).toBe(posts[0]?.data.num_comments);
    },
  );

  it('keeps the pinned comment above the newest one', async () => {
    const things = await fetchComments('/comments/sci001?sort=new');

    expect(getIds(things).slice(0, 2)).toEqual(['sci001c1', 'sci001c45']);
  });
});

describe('links and errors', () => {
  it('redirects a share link to a permalink', async () => {
    const response = await client.get('https://www.reddit.com/r/science/s/Sg7Kq2mXwP');

    expect(response.request.responseURL).toContain('/r/science/comments/sci001/');
  });

  it('serves the article of a link post', async () => {
    const response = await client.get('https://fieldnotes.example/ocean/seagrass-brings-fish-back');

    expect(response.data).toContain('<p>Six years after volunteers began sowing seagrass');
  });

  it.each([
    ['/r/secretgarden/hot', 403, 'private'],
    ['/r/spamcentral/about', 404, 'banned'],
    ['/r/missing/hot', 404, undefined],
    ['/comments/missing', 404, undefined],
    ['https://missing.example/', 404, undefined],
  ])('answers %s with status %i', async (url, expectedStatus, expectedReason) => {
    const response = await client.get<{ reason?: string }>(url);

    expect([response.status, response.data.reason]).toEqual([expectedStatus, expectedReason]);
  });
});
