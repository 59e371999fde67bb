import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import catalog from '@/assets/licenses/licenses.json';
import { ScreenTitle } from '@/components/ui/screen-title';
import { AppText } from '@/components/ui/app-text';
import { Card } from '@/components/ui/card';
import { Header } from '@/components/ui/header';
import { Icon } from '@/components/ui/icon';
import { IconButton } from '@/components/ui/icon-button';
import { Column, Divider } from '@/components/ui/layout';
import { ListRow } from '@/components/ui/list-row';
import { Screen } from '@/components/ui/screen';
import { ScreenList } from '@/components/ui/screen-list';
import { Section, SectionLabel } from '@/components/ui/section';
import { Sheet } from '@/components/ui/sheet';
import type { IconName } from '@/constants/icons';
import { SPACING } from '@/constants/theme';

type LicensedWork = (typeof catalog.works)[number];

const CATEGORY_ICONS: Record<string, IconName | undefined> = {
  font: 'text-fields',
  icons: 'interests',
  lexicon: 'menu-book',
  parser: 'picture-as-pdf',
};

const EMBEDDED_WORKS = catalog.works.filter((work) => work.category !== 'package');
const PACKAGES = catalog.works.filter((work) => work.category === 'package');

export function LicensesScreen(): ReactElement {
  const [selectedWork, setSelectedWork] = useState<LicensedWork | null>(null);

  function renderWork(work: LicensedWork): ReactElement {
    return (
      <Card
        key={work.name}
        aria-label={`${work.name}, ${work.attribution}`}
        onPress={() => setSelectedWork(work)}
      >
        <ListRow
          icon={CATEGORY_ICONS[work.category]}
          title={work.name}
          subtitle={work.attribution}
          trailing={<Icon name="chevron-right" color="textMuted" />}
        />
      </Card>
    );
  }

  return (
    <Screen>
      <Header />
      <ScreenList
        data={PACKAGES}
        keyExtractor={(work) => work.name}
        renderItem={({ item }) => renderWork(item)}
        ListHeaderComponent={
          <Column gap="lg" style={styles.listHeader}>
            <ScreenTitle title="Licenses" subtitle="Ibid is built on work that others share." />
            <Section label="Built in">{EMBEDDED_WORKS.map(renderWork)}</Section>
            <SectionLabel>Open-source packages</SectionLabel>
          </Column>
        }
      />
      {selectedWork && <LicenseSheet work={selectedWork} onClose={() => setSelectedWork(null)} />}
    </Screen>
  );
}

function LicenseSheet({
  work,
  onClose,
}: {
  work: LicensedWork;
  onClose: () => void;
}): ReactElement {
  return (
    <Sheet onClose={onClose}>
      <ListRow
        title={work.name}
        titleVariant="title"
        subtitle={work.attribution}
        trailing={<IconButton icon="close" label="Close" onPress={onClose} />}
      />
      <Divider />
      <AppText selectable variant="caption">
        {catalog.texts[work.textIndex]}
      </AppText>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  listHeader: { paddingBottom: SPACING.md },
});
