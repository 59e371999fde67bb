import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Hero } from '@/components/ui/hero';
import { layoutStyles } from '@/components/ui/layout';
import { ListRow } from '@/components/ui/list-row';
import { QueryView } from '@/components/ui/query-view';
import { ScreenBody, ScreenFooter } from '@/components/ui/screen';
import { ScreenList } from '@/components/ui/screen-list';
import { SectionLabel } from '@/components/ui/section';
import { SwipeableRow } from '@/components/ui/swipeable-row';
import { SPACING } from '@/constants/theme';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useCurrentDate } from '@/hooks/use-current-date';
import { useExportThread } from '@/hooks/use-export-thread';
import { useStartThread } from '@/hooks/use-start-thread';
import { useThreads } from '@/hooks/use-threads';
import { formatLastActivity } from '@/lib/formatting/format-last-activity';
import type { Thread } from '@/lib/threads/thread';
import { useIsAnswering } from '@/stores/answer-run-store';

import { DeleteThreadDialog, RenameThreadSheet } from './thread-dialogs';

export function ThreadsTab({ libraryId }: { libraryId: string }): ReactElement {
  const threadsQuery = useThreads(libraryId);
  const startThread = useStartThread();
  return (
    <View style={layoutStyles.fill}>
      <QueryView query={threadsQuery}>
        {(threads) =>
          threads.length > 0 ? (
            <ThreadList threads={threads} />
          ) : (
            <ScreenBody>
              <Hero
                icon="forum"
                title="No threads yet"
                message="Ask a question to start one. It’s saved here, with its sources."
              />
            </ScreenBody>
          )
        }
      </QueryView>
      <ScreenFooter>
        <Button label="New thread" icon="add" onPress={() => startThread({ libraryId })} />
      </ScreenFooter>
    </View>
  );
}

function ThreadList({ threads }: { threads: Thread[] }): ReactElement {
  const currentDate = useCurrentDate();
  const [threadToRename, setThreadToRename] = useState<Thread | null>(null);
  const [threadToDelete, setThreadToDelete] = useState<Thread | null>(null);
  return (
    <>
      <ScreenList
        data={insertSectionLabels(threads, currentDate)}
        keyExtractor={(item) => (typeof item === 'string' ? item : item.id)}
        getItemType={(item) => typeof item}
        renderItem={({ item }) =>
          typeof item === 'string' ? (
            <View style={styles.sectionLabel}>
              <SectionLabel>{item}</SectionLabel>
            </View>
          ) : (
            <ThreadRow
              thread={item}
              currentDate={currentDate}
              onRename={setThreadToRename}
              onDelete={setThreadToDelete}
            />
          )
        }
      />
      {threadToRename && (
        <RenameThreadSheet thread={threadToRename} onClose={() => setThreadToRename(null)} />
      )}
      {threadToDelete && (
        <DeleteThreadDialog thread={threadToDelete} onClose={() => setThreadToDelete(null)} />
      )}
    </>
  );
}

interface ThreadRowProps {
  thread: Thread;
  currentDate: Date;
  onRename: (thread: Thread) => void;
  onDelete: (thread: Thread) => void;
}

function ThreadRow({ thread, currentDate, onRename, onDelete }: ThreadRowProps): ReactElement {
  const navigation = useAppNavigation();
  const exportAction = useExportThread();
  const isAnswering = useIsAnswering(thread.id);
  return (
    <SwipeableRow
      itemId={thread.id}
      itemName={thread.title}
      actions={[
        { label: 'Rename', icon: 'edit', onPress: () => onRename(thread) },
        { label: 'Export as Markdown', icon: 'ios-share', onPress: () => exportAction.run(thread) },
      ]}
      onPress={() =>
        navigation.navigate('Chat', { libraryId: thread.libraryId, threadId: thread.id })
      }
      onDelete={() => onDelete(thread)}
    >
      <ListRow
        icon="forum"
        title={thread.title}
        maxTitleLines={2}
        subtitle={isAnswering ? 'Answering…' : formatLastActivity(thread.updatedAt, currentDate)}
      />
    </SwipeableRow>
  );
}

function insertSectionLabels(threads: Thread[], currentDate: Date): (Thread | string)[] {
  const isEarlier = (thread: Thread): boolean =>
    differenceInCalendarDays(currentDate, thread.updatedAt) > 0;
  const sections = [
    { label: 'Today', threads: threads.filter((thread) => !isEarlier(thread)) },
    { label: 'Earlier', threads: threads.filter(isEarlier) },
  ];
  return sections
    .filter((section) => section.threads.length > 0)
    .flatMap((section) => [section.label, ...section.threads]);
}

const styles = StyleSheet.create({
  sectionLabel: { paddingTop: SPACING.xs },
});
