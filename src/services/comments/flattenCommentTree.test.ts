import {
  createCommentThing,
  createMoreThing,
  createThreadBody,
  type Thing,
} from '../../../dev/fakes/redditBodies';
import { createNames } from '../../../test/support/factories';
import { parseThread } from '../forum/parseThread';
import { flattenCommentTree } from './flattenCommentTree';

function getRowKeys(things: Thing[], collapsedById = new Map<string, boolean>()) {
  return flattenCommentTree(parseThread(createThreadBody(things)), collapsedById, new Set()).map(
    ({ key }) => key,
  );
}

const things = [
  createCommentThing('c1', {}, [createCommentThing('c2'), createMoreThing(['c3'])]),
  createCommentThing('c4'),
  createMoreThing(['c5']),
];

it('lists comments and stubs in reading order', () => {
  expect(getRowKeys(things)).toEqual(['c1', 'c2', 'more:t1_c1', 'c4', 'more:t3_p1']);
});

it('omits everything below a collapsed comment', () => {
  expect(getRowKeys(things, new Map([['c1', true]]))).toEqual(['c1', 'c4', 'more:t3_p1']);
});

it('replaces the eleventh level with a continuation', () => {
  const chain = createNames(12, 'c').reduceRight(
    (replies, id) => [createCommentThing(id, {}, replies)],
    [],
  );

  expect(getRowKeys(chain).slice(-2)).toEqual(['c009', 'continuation:c009']);
});
