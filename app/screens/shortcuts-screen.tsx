import type { ReactElement } from 'react';

import { ScreenTitle } from '@/components/settings/screen-title';
import { ShortcutCard } from '@/components/shortcuts/shortcut-card';
import { SHORTCUT_CATALOG } from '@/components/shortcuts/shortcut-catalog';
import { AppText } from '@/components/ui/app-text';
import { Card } from '@/components/ui/card';
import { Header } from '@/components/ui/header';
import { Divider } from '@/components/ui/layout';
import { Notice } from '@/components/ui/notice';
import { Screen, ScreenBody } from '@/components/ui/screen';
import { Section } from '@/components/ui/section';
import { useServices } from '@/contexts/services-context';
import type { PlatformName } from '@/lib/services/interface-services';

const PLATFORM_TEXT: Record<PlatformName, { subtitle: string; listLabel: string }> = {
  ios: {
    subtitle: 'Ready in Siri, Spotlight and the Shortcuts app.',
    listLabel: 'Say to Siri',
  },
  android: {
    subtitle: 'Use your voice, or touch and hold the Ibid icon.',
    listLabel: 'Say to your assistant',
  },
};

export function ShortcutsScreen(): ReactElement {
  const { subtitle, listLabel } = PLATFORM_TEXT[useServices().appInfo.platform];
  return (
    <Screen>
      <Header />
      <ScreenBody>
        <ScreenTitle title="Shortcuts" subtitle={subtitle} />
        <Section label={listLabel}>
          {SHORTCUT_CATALOG.map((shortcut) => (
            <ShortcutCard key={shortcut.url} shortcut={shortcut} />
          ))}
        </Section>
        <Card accent="brand">
          <Section label="Make your own">
            <AppText>
              Each shortcut is also a link. Add a library, a question or a document:
            </AppText>
            <Divider />
            <AppText selectable variant="code" color="primary">
              ibid://ask?library=Home&q=When+is+rent+due
            </AppText>
            <AppText selectable variant="code" color="primary">
              ibid://summarize?document=Lease
            </AppText>
          </Section>
        </Card>
        <Notice
          icon="lock-outline"
          message="A shortcut never deletes or buys anything, spends a Maximum use or uses the private cloud."
        />
      </ScreenBody>
    </Screen>
  );
}
