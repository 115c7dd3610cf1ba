import { LINK_WORDS } from '@voicemail/contract';
import type { ReactElement } from 'react';
import type { StackScreenProps } from '../../constants/routes';
import { useCompanyPage } from '../../hooks/company/useCompanyPage';
import { useLinkPage } from '../../hooks/directory/useLinkPage';
import { isRefusal } from '../../utils/failures';
import { AppColumn } from '../components/common/AppColumn';
import { Button } from '../components/common/Button';
import { ScreenFrame } from '../components/common/ScreenFrame';
import { EmptyView, PendingView } from '../components/common/StateViews';
import { Storefront } from '../components/company/Storefront';
import { CompanyIntro } from '../components/directory/CompanyIntro';

export default function CompanyPageScreen({
  navigation,
  route,
}: StackScreenProps<'CompanyPage'>): ReactElement {
  const { slug, greetingId } = route.params;
  const query = useCompanyPage(slug);
  const preview = useLinkPage(slug, query.data?.name);
  // It outranks a saved copy, which would show a company that has since left.
  const isMissing = isRefusal(query.error, 'not_found');

  if (query.data && !isMissing) {
    return (
      <Storefront
        key={query.data.id}
        page={query.data}
        isCurrent={query.isFetchedAfterMount && !query.isError}
        openId={greetingId}
        onOpen={id => navigation.setParams({ greetingId: id })}
        slug={slug}
        reload={async () => (await query.refetch()).data}
      />
    );
  }
  if (query.isLoading && preview !== undefined) {
    return <CompanyIntro company={preview} />;
  }
  return (
    <AppColumn>
      <ScreenFrame scroll title='Company' onBack={navigation.goBack}>
        {isMissing ? (
          <EmptyView
            icon='chain-broken'
            title={LINK_WORDS.notFound}
            hint={LINK_WORDS.notFoundHint}
          >
            <Button
              label='Go to home'
              onPress={() => navigation.popTo('Home')}
            />
          </EmptyView>
        ) : (
          <PendingView query={query} />
        )}
      </ScreenFrame>
    </AppColumn>
  );
}
