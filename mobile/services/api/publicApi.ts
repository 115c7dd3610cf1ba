import type { ServerInfo, SignIn, SignInBody } from '@voicemail/contract';
import { createSender } from './http';

export function getServerInfo(): Promise<ServerInfo> {
  return createSender()({ url: '/server' });
}

export function postSignIn(data: SignInBody): Promise<SignIn> {
  return createSender()({ method: 'POST', url: '/auth/google', data });
}
