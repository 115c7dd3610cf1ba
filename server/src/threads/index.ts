export { isVideoSentTo } from './parties';
export { findSentMessage, judgeReply, type NewMessage } from './replying';
export { registerThreads } from './routes';
export { findStartedThread, judgeNewThread, type NewThread } from './starting';
