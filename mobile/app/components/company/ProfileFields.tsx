import { SERVICE_TYPES, US_STATES } from '@voicemail/contract';
import type { ReactElement } from 'react';
import type { CompanyForm } from '../../../hooks/company/useCompanyForm';
import { ChoiceField } from '../common/ChoiceField';
import { TextField } from '../common/TextField';

const TRADES = SERVICE_TYPES.map(trade => ({ value: trade, label: trade }));
const STATES = US_STATES.map(({ code, name }) => ({
  value: code,
  label: name,
}));

export function ProfileFields({ form }: { form: CompanyForm }): ReactElement {
  const trade = form.field('serviceType');
  const state = form.field('state');
  return (
    <>
      <TextField autoCapitalize='words' {...form.field('name')} />
      <ChoiceField
        label={trade.label}
        options={TRADES}
        value={trade.value}
        error={trade.error && 'Choose a service type.'}
        onChange={trade.onChangeText}
      />
      <TextField
        autoCapitalize='words'
        textContentType='addressCity'
        {...form.field('city')}
      />
      <ChoiceField
        label={state.label}
        options={STATES}
        value={state.value}
        error={state.error}
        onChange={state.onChangeText}
      />
    </>
  );
}
