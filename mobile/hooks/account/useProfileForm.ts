import {
  readDisplayName,
  type Role,
  type UpdateUserBody,
  type User,
} from '@voicemail/contract';
import { type FormikProps, useFormik } from 'formik';
import { useState } from 'react';
import { refusedFields } from '../../utils/failures';
import { fieldProblems } from '../../utils/fieldProblems';
import { maskPhone } from '../../utils/maskPhone';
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

/** A field left alone isn't sent: another device may have changed it since. */
function editsTo(user: User, values: ProfileValues): UpdateUserBody {
  const { displayName, phone, role } = values;
  const isSamePhone =
    !!user.phone && maskPhone(user.phone) === maskPhone(phone);
  return {
    ...(displayName !== user.displayName && { displayName }),
    ...(!isSamePhone && { phone }),
    ...(role && role !== user.role && { role }),
  };
}

/** With a `role`, the form asks for that too. */
export function useProfileForm(options: {
  role?: Role;
  onSaved: (saved: ProfileValues) => void;
}): ProfileForm {
  const [openedOn] = useState(useSession().user);
  const { mutateAsync, error, variables } = useUpdateUser();
  const form = useFormik<ProfileValues>({
    initialValues: {
      displayName: openedOn.displayName,
      phone: openedOn.phone ?? '',
      role: options.role,
    },
    validate: values => fieldProblems(RULES, values),
    onSubmit: values =>
      mutateAsync(editsTo(openedOn, values)).then(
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
