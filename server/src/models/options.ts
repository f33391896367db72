/** Indexes are built once connected, and a call to an absent database fails rather than waits. */
export const MODEL_OPTIONS = {
  versionKey: false,
  minimize: false,
  autoIndex: false,
  autoCreate: false,
  bufferCommands: false,
} as const;
