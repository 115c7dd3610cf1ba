import type {
  CompanyPreview,
  ServerInfo,
  SignIn,
  SignInBody,
} from '@voicemail/contract';
import { isRefusal } from '../../utils/failures';
import { createRequester } from './http';

export function getServerInfo(): Promise<ServerInfo> {
  return createRequester()({ url: '/server' });
}

export function postSignIn(data: SignInBody): Promise<SignIn> {
  return createRequester()({ method: 'POST', url: '/auth/google', data });
}

/** Null when no company has that link. */
export async function getCompanyPreview(
  slug: string
): Promise<CompanyPreview | null> {
  try {
    return await createRequester()({ url: `/companies/${slug}/preview` });
  } catch (error) {
    if (isRefusal(error, 'not_found')) return null;
    throw error;
  }
}
