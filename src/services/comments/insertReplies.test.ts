import {
  createCommentThing,
  createMoreThing,
  createThreadBody,
  type Thing,
} from '../../../dev/fakes/redditBodies';
import { parseMoreComments } from '../forum/parseReplies';
import { parseThread } from '../forum/parseThread';
import { insertReplies } from './insertReplies';

const thread = parseThread(
  createThreadBody([
    createCommentThing('c1', {}, [
      createCommentThing('c2'),
      createMoreThing(['c3', 'c4'], { count: 5 }),
    ]),
    createCommentThing('c9'),
  ]),
);
const loadedReply = createCommentThing('c3', { parent_id: 't1_c1' });

function loadReplies(requestedIds: string[], things: Thing[]) {
  return insertReplies(thread, {
    parentId: 't1_c1',
    requestedIds,
    repliesByParentId: parseMoreComments({ json: { data: { things } } }),
  });
}

it('builds a tree from the flat result', () => {
  const things = [
    loadedReply,
    createCommentThing('c5', { parent_id: 't1_c3' }),
    createMoreThing(['c6'], { parent_id: 't1_c5' }),
  ];

  expect(loadReplies(['c3'], things).comments[0].children).toMatchObject([
    { id: 'c2' },
    { id: 'c3', depth: 1, children: [{ id: 'c5', depth: 2, moreIds: ['c6'] }] },
  ]);
});

it('keeps the IDs that were not requested', () => {
  expect(loadReplies(['c3'], [loadedReply]).comments[0]).toMatchObject({
    moreIds: ['c4'],
    moreCount: 4,
  });
});

it('removes the stub when the requested comments no longer exist', () => {
  expect(loadReplies(['c3', 'c4'], []).comments[0]).toMatchObject({ moreIds: [], moreCount: 0 });
});

it('does not repeat a comment that is already loaded', () => {
  expect(
    loadReplies(['c3'], [createCommentThing('c2', { parent_id: 't1_c1' })]).comments[0].children,
  ).toHaveLength(1);
});

it('keeps the identity of unchanged comments', () => {
  expect(loadReplies(['c3'], [loadedReply]).comments[1]).toBe(thread.comments[1]);
});
