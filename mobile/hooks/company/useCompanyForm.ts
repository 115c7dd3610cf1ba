import type { Company } from '@voicemail/contract';
import { useFormik } from 'formik';
import { useEffect, useRef, useState } from 'react';
import { queryKeys } from '../../services/api/queryKeys';
import { loadDraft, saveDraft } from '../../services/threads/drafts';
import {
  companyChanges,
  type CompanyProblems,
  companyProblems,
  type CompanyValues,
  companyValues,
  FIELD_LABELS,
  summarizeProblems,
  type TextName,
} from '../../utils/companyFields';
import { describeFailure, refusedFields } from '../../utils/failures';
import { haptics } from '../../utils/haptics';
import { useSession } from '../account/useSession';

const DRAFT_NAME = 'company';

type Edits = Partial<CompanyValues>;

export interface CompanyForm {
  values: CompanyValues;
  change: <Name extends keyof CompanyValues>(
    name: Name,
    value: CompanyValues[Name]
  ) => void;
  /** The props that tie a text field to the form. */
  field: (name: TextName) => {
    label: string;
    value: string;
    error: string | undefined;
    onChangeText: (typed: string) => void;
    onBlur: () => void;
  };
  isChanged: boolean;
  isSaving: boolean;
  /** Why the last save didn't happen. */
  failure: string | undefined;
  save: () => void;
  discard: () => void;
}

function editsBeyond(base: Edits, edits: Edits): Edits {
  return Object.fromEntries(
    Object.entries(edits).filter(
      ([name, value]) => base[name as keyof Edits] !== value
    )
  );
}

/**
 * The form holds only the edits, laid over the saved company, and keeps them
 * on the device. So neither a refetch nor a restart loses what was typed.
 */
export function useCompanyForm(
  company: Company | null,
  onCreated: () => void
): CompanyForm {
  const { api, queryClient, accountKey } = useSession();
  const [saveError, setSaveError] = useState<unknown>();
  const [isDraftRead, setDraftRead] = useState(false);
  const saved = companyValues(company);
  const problemsOf = (edits: Edits): CompanyProblems =>
    companyProblems({ ...saved, ...edits }, !company);

  const formik = useFormik<Edits>({
    initialValues: {},
    validate: problemsOf,
    validateOnBlur: false,
    validateOnChange: false,
    onSubmit: async (sent, { resetForm }) => {
      setSaveError(undefined);
      try {
        const result = await api.saveOwnCompany(companyChanges(saved, sent));
        await queryClient.cancelQueries({ queryKey: queryKeys.ownCompany });
        queryClient.setQueryData(queryKeys.ownCompany, result);
        resetForm({ values: editsBeyond(sent, latest.current) });
        haptics.success();
        if (!company) onCreated();
      } catch (error) {
        setSaveError(error);
      }
    },
  });
  const { values: edits, touched, submitCount, setValues } = formik;
  // Typing goes on while a save is under way.
  const latest = useRef(edits);

  useEffect(() => {
    void loadDraft(accountKey, DRAFT_NAME).then(draft => {
      if (draft) void setValues(typed => ({ ...JSON.parse(draft), ...typed }));
      setDraftRead(true);
    });
  }, [accountKey, setValues]);

  useEffect(() => {
    latest.current = edits;
    // The text stays in its field, so a draft that can't be saved loses nothing.
    if (!isDraftRead) return;
    saveDraft(accountKey, DRAFT_NAME, JSON.stringify(edits)).catch(() => {});
  }, [accountKey, edits, isDraftRead]);

  const values = { ...saved, ...edits };
  const problems = problemsOf(edits);
  const refused = refusedFields(saveError);
  const blocking = { ...(submitCount > 0 && problems), ...refused };

  const change: CompanyForm['change'] = (name, value) => {
    setSaveError(undefined);
    void formik.setFieldValue(name, value === saved[name] ? undefined : value);
  };

  return {
    values,
    change,
    field: name => ({
      label: FIELD_LABELS[name],
      value: values[name],
      error:
        refused[name] ??
        (touched[name] || submitCount > 0 ? problems[name] : undefined),
      onChangeText: typed => change(name, typed),
      onBlur: () => void formik.setFieldTouched(name),
    }),
    isChanged: Object.keys(edits).length > 0,
    isSaving: formik.isSubmitting,
    failure:
      summarizeProblems(blocking) ??
      (saveError ? describeFailure(saveError) : undefined),
    save: () => void formik.submitForm(),
    discard: () => {
      setSaveError(undefined);
      formik.resetForm({ values: {} });
    },
  };
}
