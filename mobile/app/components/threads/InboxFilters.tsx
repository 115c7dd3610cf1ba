import { SEARCH_CHARACTERS, type ThreadStatus } from '@voicemail/contract';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useThemedStyles } from '../../../hooks/common/useLook';
import { useInboxSummary } from '../../../hooks/threads/useUnreadCounts';
import { themed } from '../../../styles/themed';
import { FilterPill } from '../common/FilterPill';
import { Icon } from '../common/Icon';
import { ListRow } from '../common/ListRow';
import { RoundButton } from '../common/RoundButton';
import { Sheet } from '../common/Sheet';
import { TextField } from '../common/TextField';

export interface InboxFilter {
  status?: ThreadStatus;
  needsReply?: 'true';
  category?: string;
}

interface InboxFiltersProps {
  search: string;
  onSearch(typed: string): void;
  /** A customer has only the search. */
  isHolder: boolean;
  filter: InboxFilter;
  onChange(filter: InboxFilter): void;
}

const VIEWS: { label: string; shows: InboxFilter }[] = [
  { label: 'All', shows: {} },
  { label: 'Needs reply', shows: { needsReply: 'true' } },
  { label: 'Open', shows: { status: 'open' } },
  { label: 'Closed', shows: { status: 'closed' } },
];

export function InboxFilters({
  search,
  onSearch,
  isHolder,
  filter,
  onChange,
}: InboxFiltersProps): ReactElement {
  const styles = useThemedStyles(filterStyles);
  const [isChoosing, setChoosing] = useState(false);
  const { categories = [], needsReply = 0 } = useInboxSummary().data ?? {};

  function chooseCategory(category: string | undefined): void {
    setChoosing(false);
    onChange({ ...filter, category });
  }

  return (
    <View style={styles.bar}>
      <View style={[styles.line, styles.searchLine]}>
        <View style={styles.grow}>
          <TextField
            rounded
            hideLabel
            label='Search conversations'
            placeholder={isHolder ? 'Name, phone, words' : 'Business, words'}
            icon='search'
            autoCapitalize='none'
            autoCorrect={false}
            returnKeyType='search'
            maxLength={SEARCH_CHARACTERS}
            value={search}
            onChangeText={onSearch}
            trailing={
              search !== '' && (
                <RoundButton
                  icon='times'
                  label='Clear search'
                  onPress={() => onSearch('')}
                />
              )
            }
          />
        </View>
        {isHolder && categories.length > 0 && (
          <RoundButton
            icon='filter'
            label='Filter by category'
            variant={filter.category ? 'tinted' : 'plain'}
            onPress={() => setChoosing(true)}
          />
        )}
      </View>
      {isHolder && (
        <View
          role='radiogroup'
          aria-label='Status'
          style={[styles.line, styles.views]}
        >
          {VIEWS.map(({ label, shows }) => (
            <FilterPill
              key={label}
              label={
                shows.needsReply && needsReply > 0
                  ? `${label} (${needsReply})`
                  : label
              }
              selected={
                shows.status === filter.status &&
                shows.needsReply === filter.needsReply
              }
              onPress={() => onChange({ category: filter.category, ...shows })}
            />
          ))}
        </View>
      )}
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
    paddingVertical: space.xs,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: space.md,
  },
  searchLine: { gap: space.xs, paddingVertical: space.xs },
  grow: { flex: 1 },
  views: { flexWrap: 'wrap', columnGap: space.xs },
}));
