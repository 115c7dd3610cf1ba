import type { SignIn } from '@voicemail/contract';
import type { SignInStore } from './types';

// The browser keeps every user's sign-in, and each tab remembers whose it is.
const LATEST_USER = 'signIn.latestUser';
const TAB_USER = 'signIn.tabUser';
const SIGN_OUTS = 'signIn.signOuts';
const signInKey = (userId: string): string => `signIn/${userId}`;

function read(userId: string): SignIn | null {
  return JSON.parse(localStorage.getItem(signInKey(userId)) ?? 'null');
}

function write(signIn: SignIn): void {
  localStorage.setItem(signInKey(signIn.user.id), JSON.stringify(signIn));
}

export const signInStore: SignInStore = {
  load: async () => {
    const userId =
      sessionStorage.getItem(TAB_USER) ?? localStorage.getItem(LATEST_USER);
    if (!userId) return null;
    sessionStorage.setItem(TAB_USER, userId);
    return read(userId);
  },
  save: async signIn => {
    write(signIn);
    localStorage.setItem(LATEST_USER, signIn.user.id);
    sessionStorage.setItem(TAB_USER, signIn.user.id);
  },
  updateUser: async user => {
    const saved = read(user.id);
    if (saved) write({ ...saved, user });
  },
  forget: async userId => localStorage.removeItem(signInKey(userId)),
  forgetToken: async ({ token, user }) => {
    if (read(user.id)?.token === token) await signInStore.forget(user.id);
  },
  onForgotten: (userId, listener) => {
    const check = ({ key, newValue }: StorageEvent): void => {
      if (key === signInKey(userId) && newValue === null) listener();
    };
    window.addEventListener('storage', check);
    return () => window.removeEventListener('storage', check);
  },
  loadSignOuts: async () => JSON.parse(localStorage.getItem(SIGN_OUTS) ?? '[]'),
  saveSignOuts: async signOuts =>
    signOuts.length > 0
      ? localStorage.setItem(SIGN_OUTS, JSON.stringify(signOuts))
      : localStorage.removeItem(SIGN_OUTS),
};
