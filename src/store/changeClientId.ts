import { updateDeviceState } from './deviceSlice';
import { forumApi } from './forumApi';
import type { AppThunk } from './types';

/** Stores the client ID, and reloads every open query with it. */
export function changeClientId(redditClientId: string | null): AppThunk {
  return (dispatch) => {
    dispatch(updateDeviceState({ redditClientId }));
    dispatch(forumApi.util.resetApiState());
  };
}
