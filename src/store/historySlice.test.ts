import { createNames } from '../../test/support/factories';
import { historySlice, markPostVisited } from './historySlice';

it('drops the oldest visit beyond 5,000', () => {
  const visitedPosts = createNames(5000).map((id) => ({ id, visitedAt: 1 }));

  const state = historySlice.reducer({ visitedPosts, threadVisits: [] }, markPostVisited('newest'));

  expect(state.visitedPosts).toHaveLength(5000);
  expect(state.visitedPosts[0].id).toBe('name001');
});
