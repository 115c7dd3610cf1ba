const KIB = 1024;
const MIB = 1024 * KIB;
const GIB = 1024 * MIB;

export const LIMITS = {
  clipSeconds: 300,
  clipBytes: 3 * GIB,
  clipSidePixels: 8192,
  /** Five minutes at 250 frames a second. */
  clipFrames: 75_000,
  /** A shorter video has no filmstrip. */
  filmstripSeconds: 15,
  unfinishedUploads: 20,
  unfinishedUploadBytes: 6 * GIB,
  partsPerUpload: 4096,
  idleUploadDays: 7,
  logoBytes: 10_000_000,
  jsonBodyBytes: 64 * KIB,
  messageCharacters: 500,
  categoryCharacters: 40,
  promptCharacters: 200,
  singleBoxGreetings: 1,
  treeBoxGreetings: 10,
  singleBoxReplies: 3,
  openThreadsPerCompany: 5,
  graceDays: 7,
  hiddenGreetingDays: 90,
  pageSize: 30,
  // One account's use in a day. The operator can raise these.
  dailyMessages: 1000,
  dailyThreads: 100,
  dailyUploadGib: 20,
  dailyLinks: 10,
} as const;

/** How often the server speaks on an idle live connection. */
export const LIVE_HEARTBEAT_MS = 25_000;

/** The close code of a live connection whose sign-in is refused or has ended. */
export const LIVE_UNAUTHORIZED_CODE = 4401;
