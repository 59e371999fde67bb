import type { ReactElement } from 'react';

import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { ListRow } from '@/components/ui/list-row';
import { Section } from '@/components/ui/section';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useCurrentDate } from '@/hooks/use-current-date';
import { useLatestThread } from '@/hooks/use-threads';
import { formatLastActivity } from '@/lib/formatting/format-last-activity';
import type { Library } from '@/lib/libraries/library';

export function LatestThreadSection({ libraries }: { libraries: Library[] }): ReactElement | null {
  const navigation = useAppNavigation();
  const currentDate = useCurrentDate();
  const thread = useLatestThread().data;
  const library = libraries.find(({ id }) => id === thread?.libraryId);
  if (!thread || !library) return null;

  return (
    <Section label="Pick up where you left off">
      <Card
        onPress={() => navigation.navigate('Chat', { libraryId: library.id, threadId: thread.id })}
      >
        <ListRow
          icon="forum"
          title={thread.title}
          maxTitleLines={1}
          subtitle={`${library.name} · ${formatLastActivity(thread.updatedAt, currentDate)}`}
          trailing={<Icon name="chevron-right" color="textMuted" />}
        />
      </Card>
    </Section>
  );
}
