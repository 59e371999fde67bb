import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { MODEL_STATUS_BADGES } from '@/components/gate/model-status-text';
import { LatestThreadSection } from '@/components/libraries/latest-thread-section';
import { LibraryCard } from '@/components/libraries/library-card';
import { NewLibrarySheet } from '@/components/libraries/new-library-sheet';
import { RestoreSheet } from '@/components/libraries/restore-sheet';
import { Badge } from '@/components/ui/badge';
import { Button } from '@/components/ui/button';
import { HeaderBar } from '@/components/ui/header';
import { Hero } from '@/components/ui/hero';
import { layoutStyles } from '@/components/ui/layout';
import { ListRow } from '@/components/ui/list-row';
import { OverflowMenu, type MenuAction } from '@/components/ui/overflow-menu';
import { QueryView } from '@/components/ui/query-view';
import { Screen, ScreenBody, ScreenFooter } from '@/components/ui/screen';
import { ScreenTitle } from '@/components/ui/screen-title';
import { Touchable } from '@/components/ui/touchable';
import type { ScreenProps } from '@/constants/routes';
import { useLibraries } from '@/hooks/use-libraries';
import { usePlanUsage } from '@/hooks/use-plan-usage';
import type { Library } from '@/lib/libraries/library';
import { isLimitReached } from '@/lib/plans/plan-usage';
import { useModelStatus } from '@/stores/model-status-store';

export function LibrariesScreen({ navigation }: ScreenProps<'Libraries'>): ReactElement {
  const librariesQuery = useLibraries();
  const modelStatus = useModelStatus();
  const usage = usePlanUsage().data;
  const [openSheet, setOpenSheet] = useState<'newLibrary' | 'restore' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);

  function requestNewLibrary(): void {
    const isAtLimit = usage && isLimitReached(usage, 'libraryLimit');
    if (isAtLimit) navigation.navigate('Plans', { reason: 'libraryLimit' });
    else setOpenSheet('newLibrary');
  }

  function openCreatedLibrary(library: Library): void {
    closeSheet();
    navigation.navigate('Library', { libraryId: library.id });
  }

  const menuActions: MenuAction[] = [
    { label: 'Settings', icon: 'settings', onPress: () => navigation.navigate('Settings') },
    { label: 'Plans', icon: 'workspace-premium', onPress: () => navigation.navigate('Plans') },
    { label: 'Privacy', icon: 'shield', onPress: () => navigation.navigate('Privacy') },
    { label: 'Restore from drive', icon: 'cloud-download', onPress: () => setOpenSheet('restore') },
  ];

  return (
    <Screen>
      <HeaderBar>
        <OverflowMenu label="Menu" icon="menu" actions={menuActions} />
        <Touchable
          style={[layoutStyles.row, styles.modelStatus]}
          onPress={() => navigation.navigate('CapabilityGate')}
        >
          <Badge {...MODEL_STATUS_BADGES[modelStatus]} />
        </Touchable>
      </HeaderBar>
      <QueryView query={librariesQuery}>
        {(libraries) =>
          libraries.length > 0 ? <LibraryList libraries={libraries} /> : <NoLibraries />
        }
      </QueryView>
      <ScreenFooter>
        <Button label="New library" icon="add" onPress={requestNewLibrary} />
      </ScreenFooter>
      {openSheet === 'newLibrary' && (
        <NewLibrarySheet onCreated={openCreatedLibrary} onClose={closeSheet} />
      )}
      {openSheet === 'restore' && <RestoreSheet onClose={closeSheet} />}
    </Screen>
  );
}

function LibraryList({ libraries }: { libraries: Library[] }): ReactElement {
  return (
    <ScreenBody>
      <ScreenTitle title="Libraries" />
      {libraries.map((library) => (
        <LibraryCard key={library.id} library={library} />
      ))}
      <LatestThreadSection libraries={libraries} />
    </ScreenBody>
  );
}

function NoLibraries(): ReactElement {
  return (
    <ScreenBody>
      <Hero
        icon="create-new-folder"
        title="Start your first library"
        message="A library holds the files for one subject. Answers come only from the library you ask."
      />
      <ListRow
        icon="note-add"
        title="Import your files"
        subtitle="A lease, lecture notes, manuals, recordings"
      />
      <ListRow
        icon="chat"
        title="Ask in your own words"
        subtitle="Find a fact, summarize or compare"
      />
      <ListRow
        icon="verified-user"
        title="Check the source"
        subtitle="Every sentence opens the passage behind it"
      />
    </ScreenBody>
  );
}

const styles = StyleSheet.create({
  modelStatus: { flexShrink: 1, paddingRight: 10 },
});
