import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { DeleteAllDataButton } from '@/components/privacy/delete-all-data-button';
import { LocalDataCard } from '@/components/privacy/local-data-card';
import { OutboundItemCard } from '@/components/privacy/outbound-item-card';
import { OutboundOptions } from '@/components/privacy/outbound-options';
import { NO_OUTBOUND_DATA_TEXT } from '@/components/privacy/summarize-outbound-data';
import { ScreenTitle } from '@/components/ui/screen-title';
import { Card } from '@/components/ui/card';
import { Header } from '@/components/ui/header';
import { Column } from '@/components/ui/layout';
import { ListRow } from '@/components/ui/list-row';
import { QueryView } from '@/components/ui/query-view';
import { Screen, ScreenFooter } from '@/components/ui/screen';
import { ScreenList } from '@/components/ui/screen-list';
import { SectionLabel } from '@/components/ui/section';
import { SPACING } from '@/constants/theme';
import { useOutboundData } from '@/hooks/use-outbound-data';

export function PrivacyScreen(): ReactElement {
  const outboundQuery = useOutboundData();
  return (
    <Screen>
      <Header />
      <QueryView query={outboundQuery}>
        {({ driveLibraries, cloudRequests }) => (
          <>
            <ScreenList
              data={[...driveLibraries, ...cloudRequests]}
              keyExtractor={(item) => item.id}
              renderItem={({ item }) => <OutboundItemCard item={item} />}
              ListHeaderComponent={PrivacyOverview}
              ListEmptyComponent={NoOutboundDataCard}
            />
            <ScreenFooter hasDivider>
              <DeleteAllDataButton hasDriveCopies={driveLibraries.length > 0} />
            </ScreenFooter>
          </>
        )}
      </QueryView>
    </Screen>
  );
}

function PrivacyOverview(): ReactElement {
  return (
    <Column gap="lg" style={styles.overview}>
      <ScreenTitle title="Privacy" subtitle="No account, no API key and no third-party AI." />
      <LocalDataCard />
      <OutboundOptions />
      <SectionLabel>What has left</SectionLabel>
    </Column>
  );
}

function NoOutboundDataCard(): ReactElement {
  return (
    <Card>
      <ListRow
        icon="verified-user"
        title={NO_OUTBOUND_DATA_TEXT}
        subtitle="Apart from what you copy or share yourself."
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  overview: { paddingBottom: SPACING.md },
});
