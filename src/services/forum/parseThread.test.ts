import {
  createCommentThing,
  createListingBody,
  createMoreThing,
  createThreadBody,
} from '../../../dev/fakes/redditBodies';
import { ForumError } from './ForumError';
import { parseThread } from './parseThread';

it('counts depth from the root of the response', () => {
  const { comments } = parseThread(
    createThreadBody([createCommentThing('c1', { depth: 9 }, [createCommentThing('c2')])]),
  );

  expect(comments).toMatchObject([
    { id: 'c1', depth: 0, children: [{ id: 'c2', depth: 1, parentId: 't1_c1' }] },
  ]);
});

it('skips only a malformed comment', () => {
  const { comments } = parseThread(
    createThreadBody([createCommentThing('c1', { body_html: null }), createCommentThing('c2')]),
  );

  expect(comments).toMatchObject([{ id: 'c2' }]);
});

it('records the IDs of unloaded comments', () => {
  expect(parseThread(createThreadBody([createMoreThing(['a', 'b'], { count: 7 })]))).toMatchObject({
    moreCount: 7,
    moreIds: ['a', 'b'],
  });
});

it('reads a stub without IDs as a continuation', () => {
  const { comments } = parseThread(
    createThreadBody([createCommentThing('c1', {}, [createMoreThing([])])]),
  );

  expect(comments).toMatchObject([{ hasContinuation: true, moreCount: 0 }]);
});

it('rejects a thread without a post', () => {
  expect(() => parseThread([createListingBody([]), createListingBody([])])).toThrow(ForumError);
});
