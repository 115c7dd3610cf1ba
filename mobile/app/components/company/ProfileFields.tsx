import { SERVICE_TYPES, US_STATES } from '@voicemail/contract';
import { type ReactElement, useState } from 'react';
import type { CompanyForm } from '../../../hooks/company/useCompanyForm';
import { ChoiceField } from '../common/ChoiceField';
import { TextField } from '../common/TextField';

const OTHER = 'Other';
const TRADES = SERVICE_TYPES.map(trade => ({ value: trade, label: trade }));
const STATES = US_STATES.map(({ code, name }) => ({
  value: code,
  label: name,
}));

export function ProfileFields({ form }: { form: CompanyForm }): ReactElement {
  const trade = form.field('serviceType');
  const state = form.field('state');
  // Kept apart from the value, since "Roofing and tile" passes through a listed trade as it is typed.
  const [ownTrade, setOwnTrade] = useState<string>();
  const isListed = TRADES.some(
    ({ value }) => value === trade.value && value !== OTHER
  );
  const isOther = trade.value === ownTrade || (trade.value !== '' && !isListed);
  function typeTrade(typed: string): void {
    setOwnTrade(typed);
    trade.onChangeText(typed);
  }
  return (
    <>
      <TextField autoCapitalize='words' {...form.field('name')} />
      <ChoiceField
        label={trade.label}
        options={TRADES}
        value={isOther ? OTHER : trade.value}
        error={!isOther && trade.error && 'Choose a service type.'}
        onChange={chosen => {
          if (chosen !== OTHER) {
            setOwnTrade(undefined);
            trade.onChangeText(chosen);
          } else if (!isOther) typeTrade('');
        }}
      />
      {isOther && (
        <TextField
          {...trade}
          label='Your trade'
          hint='Your page shows this under your name.'
          autoCapitalize='sentences'
          onChangeText={typeTrade}
        />
      )}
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
