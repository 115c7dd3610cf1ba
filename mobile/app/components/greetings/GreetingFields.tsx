import { LIMITS } from '@voicemail/contract';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { GreetingForm } from '../../../hooks/greetings/useGreetingForm';
import { useThemedStyles } from '../../../hooks/common/useLook';
import { greetingsScreenStyles } from '../../../styles/GreetingsScreenStyles';
import { unusedSuggestions } from '../../../utils/greetingWords';
import { FilterPill } from '../common/FilterPill';
import { TextField } from '../common/TextField';

// Each one that gets used makes room for the next.
const SUGGESTIONS_SHOWN = 6;

interface GreetingFieldsProps {
  form: GreetingForm;
  serviceType: string;
}

export function GreetingFields({
  form: { needsName, takenNames, values, problems, change },
  serviceType,
}: GreetingFieldsProps): ReactElement {
  const styles = useThemedStyles(greetingsScreenStyles);
  const suggestions = unusedSuggestions(serviceType, takenNames).slice(
    0,
    SUGGESTIONS_SHOWN
  );
  return (
    <>
      {needsName && (
        <TextField
          label='Category name'
          hint='Type one, or tap a suggestion.'
          autoCapitalize='sentences'
          characterLimit={LIMITS.categoryCharacters}
          value={values.categoryName}
          error={problems.categoryName}
          onChangeText={typed => change('categoryName', typed)}
        />
      )}
      {needsName && suggestions.length > 0 && (
        <View
          role='group'
          aria-label='Suggested names'
          style={styles.suggestions}
        >
          {suggestions.map(name => (
            <FilterPill
              key={name}
              label={name}
              onPress={() => change('categoryName', name)}
            />
          ))}
        </View>
      )}
      <TextField
        multiline
        label='What to show us (optional)'
        hint='Customers see this as they film.'
        placeholder='A close-up of the problem, then the whole area'
        characterLimit={LIMITS.promptCharacters}
        value={values.prompt}
        error={problems.prompt}
        onChangeText={typed => change('prompt', typed)}
      />
    </>
  );
}
