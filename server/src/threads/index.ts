export {
  announceThreads,
  announceVideoChange,
  followCallerChange,
} from './announcing';
export { isCallerBlocked } from './blocks';
export { COLUMNS, isVideoSentTo, requireOwnThread } from './parties';
export { kindOf } from './present';
export { findSentMessage, checkReply, type NewMessage } from './replying';
export { registerThreads } from './routes';
export { unindexParty, unindexThreads } from './searchIndex';
export { findStartedThread, checkNewThread, type NewThread } from './starting';
