import { type CompanyPreview, LINK_WORDS, REFUSALS } from '@voicemail/contract';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useThemedStyles } from '../../../hooks/common/useLook';
import { companyPageStyles } from '../../../styles/CompanyPageScreenStyles';
import { AppText } from '../common/AppText';
import { ScreenFrame } from '../common/ScreenFrame';
import { Spinner } from '../common/Spinner';
import { CompanyColumns } from './CompanyColumns';
import { CompanyIdentity } from './CompanyIdentity';

interface CompanyIntroProps {
  /** Null when the link leads to none. */
  company: CompanyPreview | null;
  /** The way on. Without it, the page says that it is opening. */
  children?: ReactNode;
}

/** What a company's link shows until its page can: the same as the server's HTML. */
export function CompanyIntro({
  company,
  children = <Spinner large label='Opening' />,
}: CompanyIntroProps): ReactElement {
  const styles = useThemedStyles(companyPageStyles);
  return (
    <ScreenFrame>
      <CompanyColumns
        bar={
          <AppText variant='label' color='secondary' style={styles.siteName}>
            Video Voicemail
          </AppText>
        }
        aside={
          <View style={styles.banner}>
            {company ? (
              <CompanyIdentity company={company} />
            ) : (
              <AppText variant='title' level={1}>
                {LINK_WORDS.notFound}
              </AppText>
            )}
          </View>
        }
      >
        <View style={styles.offer}>
          <Offer company={company} />
        </View>
        {children}
      </CompanyColumns>
    </ScreenFrame>
  );
}

function Offer({ company }: Pick<CompanyIntroProps, 'company'>): ReactElement {
  const styles = useThemedStyles(companyPageStyles);
  if (!company) return <AppText>{LINK_WORDS.notFoundHint}</AppText>;
  if (!company.accepting) {
    return <AppText variant='strong'>{REFUSALS.not_accepting.message}</AppText>;
  }
  return (
    <>
      <AppText>{LINK_WORDS.invitation(company.name)}</AppText>
      {company.categories.length > 0 && (
        <View role='list' style={styles.names}>
          {company.categories.map(({ id, name }) => (
            <View key={id} role='listitem' style={styles.name}>
              <AppText variant='label'>{name}</AppText>
            </View>
          ))}
        </View>
      )}
    </>
  );
}
