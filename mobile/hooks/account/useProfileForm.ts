import { readDisplayName, type Role } from '@voicemail/contract';
import { type FormikProps, useFormik } from 'formik';
import { refusedFields } from '../../utils/failures';
import { fieldProblems } from '../../utils/fieldProblems';
import { useSession } from './useSession';
import { useUpdateUser } from './useUpdateUser';

export interface ProfileValues {
  displayName: string;
  phone: string;
  role?: Role;
}

export interface ProfileForm {
  form: FormikProps<ProfileValues>;
  /** Why the last save failed, if no field is to blame. */
  error: unknown;
  /** Set until the number that the server refused is changed. */
  phoneProblem?: string;
}

// Only the server checks the phone. That rule's tables weigh 50 KB, and this
// form stands between a company's link and its page.
const RULES = { displayName: readDisplayName };

/** With a `role`, the form asks for that too. */
export function useProfileForm(options: {
  role?: Role;
  onSaved: (saved: ProfileValues) => void;
}): ProfileForm {
  const { user } = useSession();
  const { mutateAsync, error, variables } = useUpdateUser();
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
  const phoneProblem = refusedFields(error).phone;
  return {
    form,
    error: phoneProblem ? null : error,
    phoneProblem:
      variables?.phone === form.values.phone ? phoneProblem : undefined,
  };
}
