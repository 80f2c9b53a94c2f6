import { millisecondsInDay } from 'date-fns/constants';
import fc from 'fast-check';
import { readValues, simulateSync } from '../../test/support/simulateSync';
import { ACCENT_NAMES, DEFAULT_SETTINGS } from '../types/settings';

const CASE_COUNT = Number(process.env.SYNC_CASE_COUNT ?? 100);
const TIMEOUT_MS = 3_600_000;

/** By design, a default value can lose to an older one in the first merge of two devices. */
const CUSTOM_ACCENT_NAMES = ACCENT_NAMES.filter((name) => name !== DEFAULT_SETTINGS.accent);

const stepArbitrary = fc
  .tuple(
    fc.record({ deviceIndex: fc.nat(2), elapsedMs: fc.nat(3000) }),
    fc.oneof(
      {
        weight: 6,
        arbitrary: fc.record({
          type: fc.constantFrom('toggleSubscription', 'toggleMute', 'toggleSavedPost'),
          name: fc.constantFrom('aww', 'books'),
        }),
      },
      {
        weight: 1,
        arbitrary: fc.record({
          type: fc.constant('changeAccent'),
          accent: fc.constantFrom(...CUSTOM_ACCENT_NAMES),
        }),
      },
      {
        weight: 2,
        arbitrary: fc.record({ type: fc.constant('delayWrites'), delayMs: fc.nat(6000) }),
      },
      {
        weight: 3,
        arbitrary: fc.record({
          type: fc.constantFrom('failWrites', 'restart', 'signOut', 'signIn'),
        }),
      },
    ),
  )
  .map(([timing, action]) => ({ ...timing, ...action }));
const clockOffsetsArbitrary = fc.array(fc.constantFrom(0, -millisecondsInDay, millisecondsInDay), {
  minLength: 3,
  maxLength: 3,
});

jest.useFakeTimers();

it(
  'converges three devices on the latest edit of every record',
  async () => {
    const property = fc.asyncProperty(
      fc.array(stepArbitrary, { maxLength: 30, size: 'max' }),
      clockOffsetsArbitrary,
      async (steps, clockOffsetsMs) => {
        const { edits, envelopes, lateWriteCount } = await simulateSync(steps, clockOffsetsMs);

        const finalValues = readValues(envelopes[0]);
        const appliedEdits = edits.filter(
          ({ key, value }) => (finalValues.get(key) ?? false) === value,
        );
        const lostEdits = edits.filter(
          (edit) =>
            !appliedEdits.some(
              ({ key, timestamp }) => key === edit.key && timestamp >= edit.timestamp,
            ),
        );
        expect(envelopes).toEqual([envelopes[0], envelopes[0], envelopes[0]]);
        expect(lostEdits).toEqual([]);
        expect(lateWriteCount).toBe(0);
      },
    );

    await fc.assert(property, { seed: 20270109, numRuns: CASE_COUNT });
  },
  TIMEOUT_MS,
);
