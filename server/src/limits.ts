import { LIMITS } from '@newsletter/shared';

const KB = 1024;
const MB = 1024 * KB;

/** The limits that only the server enforces. Those that the app knows too are in shared's LIMITS. */
export const SERVER_LIMITS = {
  signInBodyBytes: 4 * KB,
  bodyBytes: 256 * KB,
  confirmationBytes: 8 * MB,
  uploadBytes: LIMITS.pagesPerNotice * LIMITS.pageBytes + 64 * KB,
  uploadBytesInMemory: 256 * MB,
  uploadsAtOncePerUser: 2,
  uploadSilenceSeconds: 60,
  entriesPerFamily: 20_000,
  itemsPerFamily: 50_000,
  /** How many times its limit of children, entries or items a family may make, deleted ones included. */
  lifetimeRecordsFactor: 10,
  noticesPerFamily: 2000,
  sessionsPerUser: 20,
  sessionIdleDays: 365,
  socketsPerUser: 30,
  codeMinutes: 15,
  codeGuesses: 5,
  recordsPerPage: 2000,
  replayMemoryDays: 90,
  admissionSeconds: 30,
  pageReadingSeconds: 120,
  readingAttempts: 3,
  readerMemoryMb: 2048,
} as const;

/** How many times (`points`) in how many seconds (`duration`). */
export const RATES = {
  codesPerEmail: { points: 5, duration: 15 * 60 },
  codesPerEmailDaily: { points: 20, duration: 24 * 3600 },
  codesPerAddress: { points: 100, duration: 3600 },
  signInsPerAddress: { points: 300, duration: 3600 },
  inviteGuessesPerUser: { points: 10, duration: 3600 },
  inviteGuessesPerAddress: { points: 50, duration: 3600 },
  readingsPerFamily: { points: 100, duration: 24 * 3600 },
  samplesPerUser: { points: 20, duration: 3600 },
  callsPerUser: { points: 10_000, duration: 60 },
} as const;
