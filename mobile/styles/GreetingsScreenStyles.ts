import { themed } from './themed';

export const greetingsScreenStyles = themed(
  ({ colors, radius, size, space }) => ({
    grow: { flex: 1 },
    content: { flexGrow: 1, gap: space.sm, padding: space.lg },
    apart: { marginTop: space.md },
    usage: { gap: space.sm, marginBottom: space.sm },
    usageWords: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignItems: 'baseline',
      justifyContent: 'space-between',
      columnGap: space.sm,
    },
    pips: { flexDirection: 'row', gap: space.xs },
    pip: {
      flex: 1,
      height: 4,
      borderRadius: radius.full,
      backgroundColor: colors.border,
    },
    usedPip: { backgroundColor: colors.accent },
    row: { flexDirection: 'row' },
    summary: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: space.md,
      padding: space.sm,
      paddingRight: space.md,
      outlineOffset: -2,
    },
    beforeHandle: { paddingRight: 0 },
    pressed: { backgroundColor: colors.pressed },
    poster: { width: 76, height: 56 },
    handle: { width: size.target, justifyContent: 'center' },
    queued: { borderStyle: 'dashed', borderColor: colors.outline },
    replacement: { borderTopWidth: 1, borderTopColor: colors.border },
    status: { paddingHorizontal: space.sm, paddingBottom: space.sm },
    addBar: { flexDirection: 'row', alignItems: 'center', gap: space.md },
    preview: { paddingHorizontal: space.lg, paddingVertical: space.sm },
    position: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: space.sm,
      paddingHorizontal: space.lg,
      paddingVertical: space.sm,
      borderBottomWidth: 1,
      borderBottomColor: colors.border,
    },
    // Runs to the sheet's edges, and sits close under its field.
    suggestions: { marginHorizontal: -space.lg, marginTop: -space.md },
    suggestionRow: { gap: space.sm, paddingHorizontal: space.lg },
    pair: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
    half: { flexGrow: 1 },
  })
);
