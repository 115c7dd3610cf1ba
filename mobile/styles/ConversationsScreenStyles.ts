import { themed } from './themed';

export const conversationsScreenStyles = themed(({ colors, size, space }) => ({
  fill: { flex: 1 },
  panes: { flex: 1, flexDirection: 'row' },
  listPane: { borderRightWidth: 1, borderRightColor: colors.border },
  threadPane: { flex: 1, backgroundColor: colors.card },
  notice: { margin: space.md },
  more: {
    height: size.control,
    alignItems: 'center',
    justifyContent: 'center',
  },
  news: { position: 'absolute', top: space.sm, alignSelf: 'center' },
  empty: { flexGrow: 1 },
}));
