import {createSlice} from '@reduxjs/toolkit';

/** The state of each local file's upload by its `localId`: `{progress}`, `{attachment}` or `{error}`. */
export const uploadsSlice = createSlice({
  name: 'uploads',
  initialState: {},
  reducers: {
    uploadChanged(uploads, {payload: {localId, ...upload}}) {
      uploads[localId] = upload;
    },
  },
  selectors: {
    selectUpload: (uploads, localId) => uploads[localId],
  },
});

export const {uploadChanged} = uploadsSlice.actions;

export const {selectUpload} = uploadsSlice.selectors;
