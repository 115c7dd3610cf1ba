import type { Company } from '@voicemail/contract';
import { useFormik } from 'formik';
import { useEffect, useRef, useState } from 'react';
import { queryKeys } from '../../services/api/queryKeys';
import { type PickedLogo, pickLogo } from '../../services/company/pickLogo';
import { loadDraft, saveDraft } from '../../services/threads/drafts';
import { changedFields } from '../../utils/changedFields';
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
  logo: {
    url: string | null;
    aspect: number | undefined;
    error: string | undefined;
    choose: () => void;
    remove: () => void;
  };
  isChanged: boolean;
  isSaving: boolean;
  /** Why the last save didn't happen. */
  failure: string | undefined;
  save: () => void;
  discard: () => void;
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
  // Null removes the saved logo.
  const [newLogo, setNewLogo] = useState<PickedLogo | null>();
  const saved = companyValues(company);
  const problemsOf = (edits: Edits): CompanyProblems =>
    companyProblems({ ...saved, ...edits }, !company);

  async function showSaved(result: Company): Promise<void> {
    await queryClient.cancelQueries({ queryKey: queryKeys.ownCompany });
    queryClient.setQueryData(queryKeys.ownCompany, result);
  }

  const formik = useFormik<Edits>({
    initialValues: {},
    validate: problemsOf,
    validateOnBlur: false,
    validateOnChange: false,
    onSubmit: async (sent, { resetForm }) => {
      setSaveError(undefined);
      try {
        if (newLogo !== undefined) {
          await showSaved(
            await (newLogo ? api.putLogo(newLogo.bytes) : api.deleteLogo())
          );
          setNewLogo(now => (now === newLogo ? undefined : now));
        }
        await showSaved(await api.saveOwnCompany(companyChanges(saved, sent)));
        resetForm({ values: changedFields(sent, latest.current) });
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

  function changeLogo(logo: PickedLogo | null): void {
    setSaveError(undefined);
    setNewLogo(logo ?? (company?.logoUrl ? null : undefined));
  }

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
    logo: {
      url: (newLogo === undefined ? company?.logoUrl : newLogo?.uri) ?? null,
      aspect: newLogo?.aspect ?? company?.logoAspect,
      error: refused.logo,
      choose: () =>
        void pickLogo().then(logo => logo && changeLogo(logo), setSaveError),
      remove: () => changeLogo(null),
    },
    isChanged: Object.keys(edits).length > 0 || newLogo !== undefined,
    isSaving: formik.isSubmitting,
    failure:
      summarizeProblems(blocking) ??
      (saveError ? describeFailure(saveError) : undefined),
    save: () => void formik.submitForm(),
    discard: () => {
      setSaveError(undefined);
      setNewLogo(undefined);
      formik.resetForm({ values: {} });
    },
  };
}
