import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import * as z from 'zod/mini';

/** Stored values that never leave the device. */
export const deviceStateSchema = z.object({
  redditClientId: z.nullable(z.string()),
  lastSyncedAt: z.nullable(z.number()),
});

export type DeviceState = z.infer<typeof deviceStateSchema>;

export const deviceSlice = createSlice({
  name: 'device',
  initialState: (): DeviceState => ({
    redditClientId: null,
    lastSyncedAt: null,
  }),
  reducers: {
    updateDeviceState(state, { payload }: PayloadAction<Partial<DeviceState>>) {
      Object.assign(state, payload);
    },
  },
});

export const { updateDeviceState } = deviceSlice.actions;
