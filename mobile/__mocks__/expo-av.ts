export * from '../testing/fakes/av';
