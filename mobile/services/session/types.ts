import type { SignIn, User } from '@voicemail/contract';

export interface SignInStore {
  /** Rejects when the store can't be read, which doesn't mean signed out. */
  load: () => Promise<SignIn | null>;
  save: (signIn: SignIn) => Promise<void>;
  /** Keeps the saved user current, for a start with no network. */
  updateUser: (user: User) => Promise<void>;
  forget: (signIn: SignIn) => Promise<void>;
}
