import type { ReactElement } from 'react';
import type { StackScreenProps } from '../../constants/routes';
import { useCompanyPage } from '../../hooks/company/useCompanyPage';
import { isRefusal } from '../../utils/failures';
import { Button } from '../components/common/Button';
import { ScreenFrame } from '../components/common/ScreenFrame';
import { EmptyView, PendingView } from '../components/common/StateViews';
import { Storefront } from '../components/company/Storefront';

export default function CompanyPageScreen({
  navigation,
  route,
}: StackScreenProps<'CompanyPage'>): ReactElement {
  const { slug, greetingId } = route.params;
  const query = useCompanyPage(slug);
  // It outranks a saved copy, which would show a company that has since left.
  const isMissing = isRefusal(query.error, 'not_found');

  if (query.data && !isMissing) {
    return (
      <Storefront
        key={query.data.id}
        page={query.data}
        openId={greetingId}
        onOpen={id => navigation.setParams({ greetingId: id })}
        slug={slug}
        reload={async () => (await query.refetch()).data}
      />
    );
  }
  return (
    <ScreenFrame scroll title='Company' onBack={navigation.goBack}>
      {isMissing ? (
        <EmptyView
          icon='chain-broken'
          title='Company not found'
          hint='Check the link with the business, or search for it by name.'
        >
          <Button label='Go to home' onPress={() => navigation.popTo('Home')} />
        </EmptyView>
      ) : (
        <PendingView query={query} />
      )}
    </ScreenFrame>
  );
}
