import {
  categoryPath,
  companyPath,
  type Greeting,
  type Listing,
} from '@voicemail/contract';
import { resolveUrl } from '../../utils/resolveUrl';
import { useHandoff } from '../common/useHandoff';
import { useServerInfo } from '../common/useServerInfo';

export interface ShareLinks {
  /** A path of the web app as other people reach it. */
  publicLink: (path: string) => string;
  /** Shares the company's link, or that of one of its categories. */
  shareCompany: (
    company: Pick<Listing, 'name' | 'slug'>,
    category?: Greeting
  ) => Promise<void>;
}

export function useShareLinks(): ShareLinks {
  const publicUrl = useServerInfo().data?.publicUrl;
  const { shareText } = useHandoff();

  function publicLink(path: string): string {
    return publicUrl ? `${publicUrl}${path}` : resolveUrl(path);
  }

  return {
    publicLink,
    shareCompany: ({ name, slug }, category) =>
      shareText(
        category?.categoryName
          ? `Send ${name} a video about ${category.categoryName}: ${publicLink(categoryPath(slug, category.id))}`
          : `Send ${name} a video: ${publicLink(companyPath(slug))}`
      ),
  };
}
