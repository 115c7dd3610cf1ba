import { TEST_BUSINESS } from '../../constants/testAccounts';
import { useSessionControl } from '../../store/session';
import { type ProfileForm, useProfileForm } from './useProfileForm';
import { useSession } from './useSession';

export function useOnboarding(): ProfileForm & { signOut: () => void } {
  const { user, push } = useSession();
  const { leave } = useSessionControl();
  const profile = useProfileForm({
    role: user.displayName === TEST_BUSINESS.name ? 'holder' : user.role,
    // A customer who came by a link is not stopped by yet another question.
    onSaved: ({ role }) => {
      if (role !== 'holder') return;
      push
        .requestPermission()
        .then(isGranted => (isGranted ? push.register() : undefined))
        .catch(() => {});
    },
  });
  return { ...profile, signOut: () => leave('signedOut') };
}
