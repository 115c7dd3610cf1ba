import { StyleSheet } from 'react-native';
import { themed } from '../../../styles/themed';

const THUMB = 12;
export const FILMSTRIP_HEIGHT = 56;

export const playerStyles = themed(({ colors, space, radius, size }) => ({
  frame: {
    width: '100%',
    overflow: 'hidden',
    borderRadius: radius.md,
    backgroundColor: colors.media,
  },
  fill: { flex: 1, overflow: 'hidden', backgroundColor: colors.media },
  filmstrip: {
    height: FILMSTRIP_HEIGHT,
    flexDirection: 'row',
    gap: 1,
    marginTop: 1,
  },
  cell: { flex: 1, justifyContent: 'flex-end', overflow: 'hidden' },
  cellTime: { backgroundColor: colors.mediaScrim },
  shade: { ...StyleSheet.absoluteFillObject, backgroundColor: colors.scrim },
  cover: {
    ...StyleSheet.absoluteFillObject,
    alignItems: 'center',
    justifyContent: 'center',
  },
  disc: {
    width: 56,
    height: 56,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.full,
    backgroundColor: colors.mediaScrim,
  },
  // A triangle looks centered only when it sits a little to the right.
  playIcon: { marginLeft: space.xs },
  pressed: { opacity: 0.7 },
  length: {
    position: 'absolute',
    right: space.xs,
    bottom: space.xs,
    paddingHorizontal: space.xs + 2,
    paddingVertical: 1,
    borderRadius: radius.sm,
    backgroundColor: colors.mediaScrim,
    pointerEvents: 'none',
  },
  digits: { fontVariant: ['tabular-nums'], fontWeight: '600' },
  tools: { position: 'absolute', top: 0, right: 0, flexDirection: 'row' },
  tool: {
    minWidth: size.target,
    height: size.target,
    alignItems: 'center',
    justifyContent: 'center',
  },
  toolFace: {
    minWidth: 34,
    height: 28,
    paddingHorizontal: space.xs,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.full,
    backgroundColor: colors.mediaScrim,
  },
  seekArea: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    height: size.target,
    justifyContent: 'flex-end',
  },
  seekStrip: {
    height: 30,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.sm,
    backgroundColor: colors.mediaScrim,
    pointerEvents: 'none',
  },
  track: { flex: 1, height: 4, justifyContent: 'center' },
  trackRest: {
    ...StyleSheet.absoluteFillObject,
    borderRadius: radius.full,
    backgroundColor: colors.onMedia,
    opacity: 0.4,
  },
  trackPlayed: {
    height: 4,
    borderRadius: radius.full,
    backgroundColor: colors.onMedia,
  },
  thumb: {
    position: 'absolute',
    width: THUMB,
    height: THUMB,
    marginLeft: -THUMB / 2,
    borderRadius: radius.full,
    backgroundColor: colors.onMedia,
  },
  failure: {
    ...StyleSheet.absoluteFillObject,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    padding: space.sm,
    backgroundColor: colors.mediaScrim,
  },
  still: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radius.sm,
    backgroundColor: colors.fill,
  },
}));
