export {
  announceStatus as announceEnd,
  withStatusSignal as watchingForEnd,
} from './hooks';
