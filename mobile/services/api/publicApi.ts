import type { ServerInfo, SignIn, SignInBody } from '@voicemail/contract';
import { createRequester } from './http';

export function getServerInfo(): Promise<ServerInfo> {
  return createRequester()({ url: '/server' });
}

export function postSignIn(data: SignInBody): Promise<SignIn> {
  return createRequester()({ method: 'POST', url: '/auth/google', data });
}
