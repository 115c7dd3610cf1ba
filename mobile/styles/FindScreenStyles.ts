import { themed } from './themed';

export const findStyles = themed(({ colors, space }) => ({
  search: {
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
  },
  state: { flexGrow: 1 },
  heading: {
    paddingHorizontal: space.lg,
    paddingVertical: 6,
    backgroundColor: colors.card,
  },
  footer: { alignItems: 'center', padding: space.md },
}));
