import { themed } from './themed';

export const conversationsScreenStyles = themed(({ size, space }) => ({
  notice: { margin: space.md },
  more: { height: size.control, justifyContent: 'center' },
  empty: { flexGrow: 1 },
}));
