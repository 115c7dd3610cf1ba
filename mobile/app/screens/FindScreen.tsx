import { SEARCH_CHARACTERS } from '@voicemail/contract';
import { type ReactElement, useState } from 'react';
import { ScrollView, View } from 'react-native';
import { useDirectory } from '../../hooks/directory/useDirectory';
import { useThemedStyles } from '../../hooks/common/useLook';
import { useStack } from '../../hooks/common/useStack';
import { findStyles } from '../../styles/FindScreenStyles';
import { Button } from '../components/common/Button';
import { Notice } from '../components/common/Notice';
import { RoundButton } from '../components/common/RoundButton';
import { ScreenFrame } from '../components/common/ScreenFrame';
import { Spinner } from '../components/common/Spinner';
import { EmptyView, PendingView } from '../components/common/StateViews';
import { TextField } from '../components/common/TextField';
import { DirectoryList } from '../components/directory/DirectoryList';

export default function FindScreen(): ReactElement {
  const styles = useThemedStyles(findStyles);
  const stack = useStack();
  const [typed, setTyped] = useState('');
  const { query, rows, search, isPartial, loadMore } = useDirectory(typed);
  const clear = (): void => setTyped('');

  return (
    <ScreenFrame title='Find a business'>
      <View style={styles.search}>
        <TextField
          rounded
          hideLabel
          label='Search by name'
          placeholder='Search by name'
          icon='search'
          autoCapitalize='none'
          autoCorrect={false}
          returnKeyType='search'
          maxLength={SEARCH_CHARACTERS}
          value={typed}
          onChangeText={setTyped}
          trailing={
            typed !== '' && (
              <>
                {query.isPlaceholderData && <Spinner label='Searching' />}
                <RoundButton
                  icon='times'
                  label='Clear search'
                  onPress={clear}
                />
              </>
            )
          }
        />
        {isPartial && (
          <Notice
            tone='warning'
            message='Only the businesses saved on this device were searched. There may be more.'
          >
            <Button
              compact
              variant='secondary'
              label='Try again'
              onPress={query.refetch}
            />
          </Notice>
        )}
      </View>
      {rows?.length ? (
        <DirectoryList
          // Each search starts at the top.
          key={search}
          {...{ rows, query, loadMore }}
          onOpen={({ slug }) => stack.navigate('CompanyPage', { slug })}
        />
      ) : (
        <ScrollView
          keyboardShouldPersistTaps='handled'
          contentContainerStyle={styles.state}
        >
          {!rows ? (
            <PendingView query={query} />
          ) : search ? (
            <EmptyView
              icon='search'
              title='No matches'
              hint={`No business has “${search}” in its name. Check the spelling, or try part of the name.`}
            >
              <Button
                compact
                variant='tinted'
                label='Show all businesses'
                onPress={clear}
              />
            </EmptyView>
          ) : (
            <EmptyView
              icon='briefcase'
              title='No businesses yet'
              hint='They appear here once they record a greeting. If one gave you its link, open that.'
            >
              <Button
                compact
                variant='tinted'
                icon='refresh'
                label='Check again'
                busy={query.isFetching}
                onPress={query.refetch}
              />
            </EmptyView>
          )}
        </ScrollView>
      )}
    </ScreenFrame>
  );
}
