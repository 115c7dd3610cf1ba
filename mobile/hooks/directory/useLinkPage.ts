import { useFocusEffect } from '@react-navigation/native';
import type { CompanyPreview } from '@voicemail/contract';
import { useCallback } from 'react';
import { previewInPage, setPageTitle } from '../../services/links/linkPage';

/** Names the browser's tab after the company, and gives what its HTML already showed. */
export function useLinkPage(
  slug: string,
  loadedName: string | undefined
): CompanyPreview | null | undefined {
  const preview = previewInPage(slug);
  const name = loadedName ?? preview?.name;
  useFocusEffect(
    useCallback(() => {
      setPageTitle(name);
      return () => setPageTitle();
    }, [name])
  );
  return preview;
}
