import type { ThreadStatus } from '@voicemail/contract';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useThemedStyles } from '../../../hooks/common/useLook';
import { themed } from '../../../styles/themed';
import { FilterPill } from '../common/FilterPill';
import { Icon } from '../common/Icon';
import { ListRow } from '../common/ListRow';
import { RoundButton } from '../common/RoundButton';
import { Sheet } from '../common/Sheet';

export interface InboxFilter {
  status?: ThreadStatus;
  category?: string;
}

interface InboxFiltersProps {
  filter: InboxFilter;
  categories: readonly string[];
  onChange(filter: InboxFilter): void;
}

const STATUSES = [
  { status: undefined, label: 'All' },
  { status: 'open', label: 'Open' },
  { status: 'closed', label: 'Closed' },
] as const;

export function InboxFilters({
  filter,
  categories,
  onChange,
}: InboxFiltersProps): ReactElement {
  const styles = useThemedStyles(filterStyles);
  const [isChoosing, setChoosing] = useState(false);

  function chooseCategory(category: string | undefined): void {
    setChoosing(false);
    onChange({ ...filter, category });
  }

  return (
    <View style={styles.bar}>
      <View style={styles.line}>
        <View role='radiogroup' aria-label='Status' style={styles.statuses}>
          {STATUSES.map(({ status, label }) => (
            <FilterPill
              key={label}
              label={label}
              selected={status === filter.status}
              onPress={() => onChange({ ...filter, status })}
            />
          ))}
        </View>
        {categories.length > 0 && (
          <RoundButton
            icon='filter'
            label='Filter by category'
            variant={filter.category ? 'tinted' : 'plain'}
            onPress={() => setChoosing(true)}
          />
        )}
      </View>
      {filter.category !== undefined && (
        <View style={styles.line}>
          <FilterPill
            icon='times'
            label={filter.category}
            onPress={() => chooseCategory(undefined)}
          />
        </View>
      )}
      <Sheet
        flush
        visible={isChoosing}
        title='Filter by category'
        onClose={() => setChoosing(false)}
      >
        <View role='radiogroup' aria-label='Category'>
          {[undefined, ...categories].map(category => (
            <ListRow
              key={category ?? ''}
              role='radio'
              aria-checked={category === filter.category}
              title={category ?? 'All categories'}
              trailing={
                category === filter.category && (
                  <Icon name='check' color='accent' />
                )
              }
              onPress={() => chooseCategory(category)}
            />
          ))}
        </View>
      </Sheet>
    </View>
  );
}

const filterStyles = themed(({ colors, space }) => ({
  bar: {
    paddingLeft: space.lg,
    paddingRight: space.sm,
    paddingVertical: space.xs,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
  line: { flexDirection: 'row', alignItems: 'center' },
  statuses: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: space.sm,
  },
}));
