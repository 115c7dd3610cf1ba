import type { SignIn, User } from '@voicemail/contract';
import type { Unsubscribe } from '../../utils/signal';

/** A sign-out that the server has yet to hear of. */
export interface PendingSignOut {
  token: string;
  /** What was uploaded of the drafts and sends that it dropped. */
  videoIds: string[];
}

export interface SignInStore {
  /** Rejects when the store can't be read, which doesn't mean signed out. */
  load: () => Promise<SignIn | null>;
  save: (signIn: SignIn) => Promise<void>;
  /** Keeps the saved user current, for a start with no network. */
  updateUser: (user: User) => Promise<void>;
  forget: (userId: string) => Promise<void>;
  /** Like `forget`, but keeps a newer sign-in that another tab has made. */
  forgetToken: (signIn: SignIn) => Promise<void>;
  /** Reports that another tab has forgotten this user. */
  onForgotten: (userId: string, listener: () => void) => Unsubscribe;
  loadSignOuts: () => Promise<PendingSignOut[]>;
  saveSignOuts: (signOuts: PendingSignOut[]) => Promise<void>;
}
