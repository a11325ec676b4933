import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

/** A feed with no status has not heard from the server yet. */
export type FeedStatus = 'live' | 'denied' | 'failed';

export type FeedStatuses = Record<string, FeedStatus | undefined>;

const initialState: FeedStatuses = {};

export const {
  reducer: feedsReducer,
  actions: { feedsChanged },
} = createSlice({
  name: 'feeds',
  initialState,
  reducers: {
    feedsChanged(statuses, { payload }: PayloadAction<FeedStatuses>) {
      for (const [key, status] of Object.entries(payload)) {
        if (status) statuses[key] = status;
        else delete statuses[key];
      }
    },
  },
});
