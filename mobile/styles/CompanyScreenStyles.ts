import { themed } from './themed';

export const companyScreenStyles = themed(({ radius, space }) => ({
  heading: { marginTop: space.md },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: space.md,
  },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  stretch: { flexGrow: 1 },
  qrCode: {
    width: 240,
    height: 240,
    alignSelf: 'center',
    overflow: 'hidden',
    borderRadius: radius.md,
  },
}));
