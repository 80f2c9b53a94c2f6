import { createSlice, original, type PayloadAction } from '@reduxjs/toolkit';
import { copyWithStructuralSharing } from '@reduxjs/toolkit/query';
import * as z from 'zod/mini';
import { createEmptyEnvelope } from '../services/sync/createEmptyEnvelope';
import { editEnvelope, type EnvelopeEdit } from '../services/sync/editEnvelope';
import { mergeEnvelopes } from '../services/sync/mergeEnvelopes';
import { envelopeSchema, type SyncEnvelope } from '../types/envelope';
import type { Settings } from '../types/settings';
import type { AppThunk, RootState } from './types';

export const syncedStateSchema = z.object({ envelope: envelopeSchema });
export type SyncedState = z.infer<typeof syncedStateSchema>;

export const syncedSlice = createSlice({
  name: 'synced',
  initialState: (): SyncedState => ({ envelope: createEmptyEnvelope() }),
  reducers: {
    /** Unchanged collections keep their identity, so their selectors do not run again. */
    setEnvelope(state, { payload }: PayloadAction<SyncEnvelope>) {
      state.envelope = copyWithStructuralSharing(original(state.envelope), payload);
    },
  },
});

export const { setEnvelope } = syncedSlice.actions;

export const selectEnvelope = (state: RootState): SyncEnvelope => state.synced.envelope;
export const selectSettings = (state: RootState): Settings => selectEnvelope(state).settings;

export function applyEdit(edit: EnvelopeEdit): AppThunk {
  return (dispatch, getState) => {
    dispatch(setEnvelope(editEnvelope(selectEnvelope(getState()), edit, Date.now())));
  };
}

export function changeSettings(settings: Partial<Settings>): AppThunk {
  return applyEdit({ settings });
}

export function restoreBackup(backup: SyncEnvelope): AppThunk {
  return (dispatch, getState) => {
    dispatch(setEnvelope(mergeEnvelopes(selectEnvelope(getState()), backup, Date.now())));
  };
}
