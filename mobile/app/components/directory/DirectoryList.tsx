import { FlashList } from '@shopify/flash-list';
import type { Listing } from '@voicemail/contract';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { Directory } from '../../../hooks/directory/useDirectory';
import { useThemedStyles } from '../../../hooks/common/useLook';
import { findStyles } from '../../../styles/FindScreenStyles';
import type { DirectoryRow } from '../../../utils/directoryRows';
import { AppText } from '../common/AppText';
import { Avatar } from '../common/Avatar';
import { Button } from '../common/Button';
import { ListRow } from '../common/ListRow';
import { Spinner } from '../common/Spinner';

interface DirectoryListProps extends Pick<Directory, 'query' | 'loadMore'> {
  rows: DirectoryRow[];
  onOpen: (company: Listing) => void;
}

export function DirectoryList({
  rows,
  query,
  loadMore,
  onOpen,
}: DirectoryListProps): ReactElement {
  const styles = useThemedStyles(findStyles);
  return (
    <FlashList
      data={rows}
      keyExtractor={row => row.key}
      getItemType={row => row.kind}
      keyboardShouldPersistTaps='handled'
      keyboardDismissMode='on-drag'
      maintainVisibleContentPosition={{ disabled: true }}
      onEndReached={loadMore}
      onEndReachedThreshold={0.5}
      renderItem={({ item: row }) =>
        row.kind === 'heading' ? (
          <AppText
            variant='label'
            color='secondary'
            level={2}
            style={styles.heading}
          >
            {row.serviceType}
          </AppText>
        ) : (
          <ListRow
            chevron
            leading={
              <Avatar
                name={row.company.name}
                imageUrl={row.company.logoUrl}
                size={44}
              />
            }
            title={row.company.name}
            subtitle={`${row.company.city}, ${row.company.state}`}
            onPress={() => onOpen(row.company)}
          />
        )
      }
      ListFooterComponent={
        <View style={styles.footer}>
          {query.isFetchingNextPage ? (
            <Spinner label='Loading more businesses' />
          ) : (
            query.isFetchNextPageError && (
              <Button
                compact
                variant='tinted'
                label="Couldn't load more. Try again"
                onPress={loadMore}
              />
            )
          )}
        </View>
      }
    />
  );
}
