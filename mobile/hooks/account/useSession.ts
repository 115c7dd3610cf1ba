export { type Session, useSession } from '../../store/sessionAccount';
