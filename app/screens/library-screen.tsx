import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useEffect, type ReactElement } from 'react';

import { DocumentsTab } from '@/components/documents/documents-tab';
import { LibraryMenu } from '@/components/libraries/library-menu';
import { LibraryTabBar } from '@/components/libraries/library-tab-bar';
import { formatLibraryFacts } from '@/components/libraries/library-text';
import { ThreadsTab } from '@/components/threads/threads-tab';
import { Header } from '@/components/ui/header';
import { IconButton } from '@/components/ui/icon-button';
import { QueryView } from '@/components/ui/query-view';
import { Screen } from '@/components/ui/screen';
import type { LibraryTabParamList, ScreenProps } from '@/constants/routes';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useLibrary } from '@/hooks/use-libraries';
import type { Library } from '@/lib/libraries/library';

const Tabs = createBottomTabNavigator<LibraryTabParamList>();

export function LibraryScreen({ route, navigation }: ScreenProps<'Library'>): ReactElement {
  const libraryQuery = useLibrary(route.params.libraryId);
  const isDeleted = libraryQuery.data === null;

  useEffect(() => {
    if (isDeleted) navigation.popTo('Libraries');
  }, [isDeleted, navigation]);

  return (
    <Screen>
      {libraryQuery.data ? <LibraryHeader library={libraryQuery.data} /> : <Header />}
      <QueryView query={libraryQuery}>
        {(library) => library && <LibraryTabs key={library.id} library={library} />}
      </QueryView>
    </Screen>
  );
}

function LibraryHeader({ library }: { library: Library }): ReactElement {
  const navigation = useAppNavigation();
  return (
    <Header
      title={library.name}
      subtitle={formatLibraryFacts(library)}
      actions={
        <>
          {library.readyDocumentCount > 0 && (
            <IconButton
              icon="search"
              label="Search"
              onPress={() => navigation.navigate('Search', { libraryId: library.id })}
            />
          )}
          <LibraryMenu library={library} />
        </>
      }
    />
  );
}

function LibraryTabs({ library }: { library: Library }): ReactElement {
  return (
    <Tabs.Navigator
      backBehavior="none"
      screenOptions={{ headerShown: false, tabBarPosition: 'top' }}
      tabBar={(props) => <LibraryTabBar {...props} />}
    >
      <Tabs.Screen name="Documents">{() => <DocumentsTab library={library} />}</Tabs.Screen>
      <Tabs.Screen name="Threads">{() => <ThreadsTab libraryId={library.id} />}</Tabs.Screen>
    </Tabs.Navigator>
  );
}
