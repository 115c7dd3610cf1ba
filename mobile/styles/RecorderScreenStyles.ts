import { StyleSheet } from 'react-native';
import { themed } from './themed';

const SHUTTER = 80;

export const cameraStyles = themed(({ colors, radius, size, space }) => ({
  stage: { flex: 1, overflow: 'hidden', backgroundColor: colors.media },
  waiting: {
    ...StyleSheet.absoluteFillObject,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
  controls: { flex: 1, gap: space.md, padding: space.md },
  topBar: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  corner: { width: size.target, height: size.target },
  middle: { flex: 1, justifyContent: 'space-between', gap: space.md },
  bottomBar: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-evenly',
    paddingBottom: space.lg,
  },
  beside: { width: 56, height: 56 },
  tag: {
    alignSelf: 'center',
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    borderRadius: radius.md,
    backgroundColor: colors.mediaScrim,
  },

  clock: {
    minHeight: 36,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    borderRadius: radius.full,
    backgroundColor: colors.mediaScrim,
  },
  clockRolling: { backgroundColor: colors.record },
  clockEnding: { backgroundColor: colors.onMedia },
  digits: { fontVariant: ['tabular-nums'] },
  dot: {
    width: 8,
    height: 8,
    borderRadius: radius.full,
    backgroundColor: colors.onMedia,
  },
  dotEnding: { backgroundColor: colors.record },
  track: {
    height: 4,
    overflow: 'hidden',
    borderRadius: radius.full,
    backgroundColor: colors.mediaScrim,
  },
  used: { flex: 1, backgroundColor: colors.record },

  brief: {
    flexShrink: 1,
    minHeight: size.target,
    flexDirection: 'row',
    gap: space.md,
    overflow: 'hidden',
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderRadius: radius.lg,
    backgroundColor: colors.mediaScrim,
  },
  briefWords: { flex: 1, gap: 2 },
  titleOnly: {
    alignSelf: 'center',
    maxWidth: '100%',
    paddingVertical: space.sm,
  },
  titleWords: { flexShrink: 1, alignItems: 'center' },

  shutter: {
    width: SHUTTER,
    height: SHUTTER,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 4,
    borderRadius: radius.full,
    borderColor: colors.onMedia,
    backgroundColor: colors.scrim,
  },
  shutterCore: { backgroundColor: colors.record },
  dimmed: { opacity: 0.6 },
}));

export const reviewStyles = themed(({ colors, space }) => ({
  player: { flex: 1, minHeight: 120, backgroundColor: colors.media },
  details: { flexGrow: 0, flexShrink: 1 },
  detailsContent: { gap: space.md, padding: space.lg, paddingBottom: space.md },
  note: { minHeight: 64, maxHeight: 120 },
  privacy: { flexDirection: 'row', gap: space.sm },
  privacyWords: { flex: 1 },
  buttons: { flexDirection: 'row', gap: space.md },
  lesser: { flex: 2 },
  greater: { flex: 3 },
  ways: { gap: space.sm, alignSelf: 'stretch' },
}));
