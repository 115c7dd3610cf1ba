import {
  type Greeting,
  readPrompt,
  tidyLine,
  tidyLines,
} from '@voicemail/contract';
import { useFormik } from 'formik';
import { useEffect, useRef, useState } from 'react';
import { queryKeys } from '../../services/api/queryKeys';
import { changedFields } from '../../utils/changedFields';
import { describeFailure } from '../../utils/failures';
import { fieldProblems } from '../../utils/fieldProblems';
import { unusedCategoryRule } from '../../utils/greetingWords';
import { optionalRule } from '../../utils/optionalRule';
import { useSession } from '../account/useSession';
import { useStack } from '../common/useStack';

interface Words {
  categoryName: string;
  prompt: string;
}

export interface Naming {
  /** False on a Single Box. */
  needsName: boolean;
  /** Those of the other greetings, queued and hidden ones included. */
  takenNames: string[];
}

export interface GreetingForm extends Naming {
  values: Words;
  problems: Partial<Words>;
  change: (field: keyof Words, typed: string) => void;
}

type WordsFormik = ReturnType<typeof useFormik<Words>>;

function useWords(
  initialValues: Words,
  naming: Naming,
  onSubmit: (words: Partial<Words>) => Promise<void> | void
): [GreetingForm, WordsFormik] {
  const prompt = optionalRule(readPrompt);
  const categoryName = unusedCategoryRule(naming.takenNames);
  const validate = (values: Words): Partial<Words> =>
    naming.needsName
      ? fieldProblems({ categoryName, prompt }, values)
      : fieldProblems({ prompt }, values);
  const formik = useFormik<Words>({
    initialValues,
    validate,
    onSubmit: async values =>
      onSubmit({
        ...(naming.needsName && {
          categoryName: tidyLine(values.categoryName),
        }),
        prompt: tidyLines(values.prompt),
      }),
  });
  const { values, submitCount, setFieldValue } = formik;
  const problems = validate(values);
  // An empty name is no mistake until the holder tries to go on without one.
  if (!values.categoryName && submitCount === 0) delete problems.categoryName;
  const change: GreetingForm['change'] = (field, typed) =>
    void setFieldValue(field, typed, false);
  return [{ ...naming, values, problems, change }, formik];
}

export interface NewGreetingForm extends GreetingForm {
  /** Checks the words, then opens the Recorder with them. */
  proceed: (source?: 'gallery') => void;
}

/**
 * The words stay until their greeting takes a slot, so backing out of the
 * Recorder, or picking a clip that is too long, costs no typing.
 */
export function useNewGreetingForm(
  naming: Naming,
  slotsUsed: number,
  onLeave: () => void
): NewGreetingForm {
  const navigation = useStack();
  const source = useRef<'gallery'>(undefined);
  const usedAtHandover = useRef(Infinity);
  const [form, { resetForm, submitForm }] = useWords(
    { categoryName: '', prompt: '' },
    naming,
    ({ categoryName, prompt }) => {
      usedAtHandover.current = slotsUsed;
      onLeave();
      navigation.navigate('Recorder', {
        purpose: 'greeting',
        ...(categoryName && { categoryName }),
        ...(prompt && { prompt }),
        ...(source.current && { source: source.current }),
      });
    }
  );

  useEffect(() => {
    if (slotsUsed <= usedAtHandover.current) return;
    usedAtHandover.current = Infinity;
    resetForm();
  }, [slotsUsed, resetForm]);

  return {
    ...form,
    proceed: chosen => {
      source.current = chosen;
      void submitForm();
    },
  };
}

export interface EditGreetingForm extends GreetingForm {
  save: () => void;
  isSaving: boolean;
  isChanged: boolean;
  failure: string | undefined;
}

export function useEditGreetingForm(
  greeting: Greeting,
  naming: Naming,
  onSaved: () => void
): EditGreetingForm {
  const { api, queryClient } = useSession();
  const [opened] = useState<Words>({
    categoryName: greeting.categoryName ?? '',
    prompt: greeting.prompt ?? '',
  });
  const [form, formik] = useWords(opened, naming, async words => {
    formik.setStatus(undefined);
    try {
      await api.updateGreeting(greeting.id, changedFields(opened, words));
      await queryClient.invalidateQueries({ queryKey: queryKeys.greetings });
      onSaved();
    } catch (error) {
      formik.setStatus(describeFailure(error));
    }
  });
  return {
    ...form,
    save: () => void formik.submitForm(),
    isSaving: formik.isSubmitting,
    isChanged: formik.dirty,
    failure: formik.status,
  };
}
