import { themed } from './themed';

export const welcomeStyles = themed(({ colors, radius, space }) => ({
  hero: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.lg,
    paddingVertical: space.sm,
  },
  logo: { width: 96, height: 96 },
  steps: { maxWidth: '100%', gap: space.md, marginTop: space.xs },
  step: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  stepIcon: {
    width: 32,
    height: 32,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.full,
    backgroundColor: colors.accentTint,
  },
  stepWords: { flexShrink: 1 },
  controls: {
    width: '100%',
    maxWidth: 400,
    // Its usual height, so that the logo stays put while the server answers.
    minHeight: 176,
    alignSelf: 'center',
    justifyContent: 'center',
    gap: space.md,
    paddingBottom: space.sm,
  },
  atBottom: { marginTop: 'auto' },
  belowIntro: { alignSelf: 'flex-start', marginTop: space.lg },
}));
