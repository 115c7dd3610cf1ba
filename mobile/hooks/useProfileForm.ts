import { readDisplayName, type Role } from '@voicemail/contract';
import { readUsPhone } from '@voicemail/contract/phone';
import { type FormikProps, useFormik } from 'formik';
import { fieldProblems } from '../utils/fieldProblems';
import { useSession } from './useSession';
import { useUpdateUser } from './useUpdateUser';

export interface ProfileValues {
  displayName: string;
  phone: string;
  role?: Role;
}

export interface ProfileForm {
  form: FormikProps<ProfileValues>;
  /** Why the last save failed. What was typed stays in the form. */
  error: unknown;
}

const RULES = { displayName: readDisplayName, phone: readUsPhone };

/** With a `role`, the form asks for that too. */
export function useProfileForm(options: {
  role?: Role;
  onSaved: (saved: ProfileValues) => void;
}): ProfileForm {
  const { user } = useSession();
  const { mutateAsync, error } = useUpdateUser();
  const form = useFormik<ProfileValues>({
    initialValues: {
      displayName: user.displayName,
      phone: user.phone ?? '',
      role: options.role,
    },
    validate: values => fieldProblems(RULES, values),
    onSubmit: values =>
      mutateAsync(values).then(
        () => options.onSaved(values),
        () => {}
      ),
  });
  return { form, error };
}
