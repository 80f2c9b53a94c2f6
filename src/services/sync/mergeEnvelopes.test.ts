import { millisecondsInDay } from 'date-fns/constants';
import {
  createEnvelope,
  createMuteRule,
  createSubscription,
} from '../../../test/support/factories';
import { mergeEnvelopes } from './mergeEnvelopes';

const createFollowed = (addedAt: number) =>
  createEnvelope({ subscriptions: [createSubscription('aww', addedAt)] });
const createUnfollowed = (deletedAt: number) =>
  createEnvelope({ tombstones: [{ key: 'subscription:aww', deletedAt }] });

it('keeps the records of both sides', () => {
  const remote = createEnvelope({
    subscriptions: [createSubscription('books')],
    mutes: [createMuteRule('author', 'bob')],
  });

  expect(mergeEnvelopes(createFollowed(1), remote, 2)).toMatchObject({
    subscriptions: [{ name: 'aww' }, { name: 'books' }],
    mutes: [{ value: 'bob' }],
  });
});

it('deletes a record older than its tombstone', () => {
  expect(mergeEnvelopes(createFollowed(1), createUnfollowed(2), 3).subscriptions).toEqual([]);
});

it('keeps a record added after its tombstone', () => {
  expect(mergeEnvelopes(createFollowed(3), createUnfollowed(2), 4)).toMatchObject({
    subscriptions: [{ name: 'aww' }],
    tombstones: [],
  });
});

it.each([
  [30, 1],
  [31, 0],
])('after %i days, leaves a tombstone count of %i', (ageDays, expectedCount) => {
  expect(
    mergeEnvelopes(createEnvelope(), createUnfollowed(0), ageDays * millisecondsInDay).tombstones,
  ).toHaveLength(expectedCount);
});

it('takes the newer settings even from the older envelope', () => {
  const local = createEnvelope({ updatedAt: 9 }, { accent: 'red', updatedAt: 1 });
  const remote = createEnvelope({ updatedAt: 2 }, { accent: 'teal', updatedAt: 2 });

  expect(mergeEnvelopes(local, remote, 10).settings.accent).toBe('teal');
});

it('resolves ties alike on both devices', () => {
  const first = createEnvelope(
    { groups: [{ id: 'g1', name: 'Calm', updatedAt: 5 }] },
    { accent: 'red', updatedAt: 5 },
  );
  const second = createEnvelope(
    { groups: [{ updatedAt: 5, name: 'Quiet', id: 'g1' }] },
    { accent: 'teal', updatedAt: 5 },
  );

  expect(mergeEnvelopes(first, second, 6)).toEqual(mergeEnvelopes(second, first, 6));
});
