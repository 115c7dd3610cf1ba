import { useMutation } from '@tanstack/react-query';
import type { Company } from '@voicemail/contract';
import { queryKeys } from '../../services/api/queryKeys';
import { pickLogo } from '../../services/company/pickLogo';
import { describeFailure } from '../../utils/failures';
import { useSession } from '../account/useSession';

export interface LogoActions {
  choose: () => void;
  remove: () => void;
  isBusy: boolean;
  failure: string | undefined;
}

export function useLogo(): LogoActions {
  const { api, queryClient } = useSession();
  const { mutate, isPending, error } = useMutation({
    mutationFn: (change: () => Promise<Company | null>) => change(),
    onSuccess: company => {
      if (company) queryClient.setQueryData(queryKeys.ownCompany, company);
    },
  });
  return {
    choose: () => {
      // Started within the tap, which a browser's file chooser insists on.
      const picked = pickLogo();
      mutate(() => picked.then(image => image && api.putLogo(image)));
    },
    remove: () => mutate(api.deleteLogo),
    isBusy: isPending,
    failure: error ? describeFailure(error).replace(/^logo: /, '') : undefined,
  };
}
