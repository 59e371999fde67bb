import { setStringAsync } from 'expo-clipboard';
import type { ReactElement } from 'react';

import { IconButton } from '@/components/ui/icon-button';
import { ListRow } from '@/components/ui/list-row';
import { useServices } from '@/contexts/services-context';
import { showToast } from '@/hooks/show-toast';
import { useAction } from '@/hooks/use-action';
import { useIsCompactLayout } from '@/hooks/use-is-compact-layout';

import type { Shortcut } from './shortcut-catalog';

export function ShortcutRow({ shortcut }: { shortcut: Shortcut }): ReactElement {
  const { platform } = useServices().appInfo;
  const isCompactLayout = useIsCompactLayout();
  const copyAction = useAction(async () => {
    await setStringAsync(shortcut.url);
    showToast({ icon: 'link', title: 'Link copied', message: shortcut.url });
  }, 'The link wasn’t copied');

  return (
    <ListRow
      icon={isCompactLayout ? undefined : shortcut.icon}
      title={shortcut.title}
      subtitle={`“${shortcut.phrases[platform]}”`}
      trailing={
        <IconButton
          icon="link"
          color="primary"
          label={`Copy link: ${shortcut.title}`}
          onPress={copyAction.run}
        />
      }
    />
  );
}
