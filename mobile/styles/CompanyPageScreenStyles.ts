import { themed } from './themed';

// public/index.html repeats these measures, so that nothing moves when the app starts.
const WIDEST_PAGE = 1040;
const ASIDE_WIDTH = 392;

export const companyPageStyles = themed(({ colors, space }) => ({
  grow: { flex: 1 },
  centered: { width: '100%', maxWidth: WIDEST_PAGE, alignSelf: 'center' },
  columns: { flex: 1, flexDirection: 'row' },
  aside: { flexGrow: 0, width: ASIDE_WIDTH },
  footer: { gap: space.sm },
  footerBesideAside: {
    paddingLeft: ASIDE_WIDTH + space.lg,
    paddingRight: space.lg,
  },
  content: { flexGrow: 1, gap: space.sm, padding: space.lg, paddingTop: 0 },
  bar: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: space.xs,
    borderBottomWidth: 1,
    borderBottomColor: 'transparent',
  },
  barWithName: { borderBottomColor: colors.border },
  banner: { gap: space.lg, marginBottom: space.sm },
  identity: { flexDirection: 'row', alignItems: 'center', gap: space.lg },
  identityStacked: { flexDirection: 'column', alignItems: 'flex-start' },
  identityWords: { flexShrink: 1, maxWidth: '100%', gap: 2 },
  siteName: { padding: space.lg },
  offer: { gap: space.lg, marginBottom: space.sm },
  names: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  name: {
    maxWidth: '100%',
    paddingHorizontal: space.md,
    paddingVertical: 6,
    borderRadius: 16,
    backgroundColor: colors.fill,
  },
  contacts: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  contact: { flexGrow: 1, paddingHorizontal: space.md },
  heading: { marginTop: space.sm, marginBottom: space.xs },
  conversations: { marginBottom: space.sm },
  category: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    padding: space.sm,
    paddingRight: space.md,
    outlineOffset: -2,
  },
  pressed: { backgroundColor: colors.pressed },
  poster: { width: 84, height: 60 },
  openCard: { borderColor: colors.accent },
  openCategory: { padding: space.md },
  opened: { padding: space.sm, paddingTop: 0 },
}));
