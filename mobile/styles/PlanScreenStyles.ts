import { themed } from './themed';

export const planScreenStyles = themed(({ space }) => ({
  grow: { flex: 1 },
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: space.sm,
  },
  limits: { gap: space.sm },
  limit: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
}));
