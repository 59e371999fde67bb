import { Fragment, type ReactElement } from 'react';

import { ScreenTitle } from '@/components/ui/screen-title';
import { SHORTCUT_CATALOG } from '@/components/shortcuts/shortcut-catalog';
import { ShortcutRow } from '@/components/shortcuts/shortcut-row';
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

const EXAMPLE_URLS = ['ibid://ask?library=Home&q=Rent+amount', 'ibid://summarize?document=Lease'];

export function ShortcutsScreen(): ReactElement {
  const { subtitle, listLabel } = PLATFORM_TEXT[useServices().appInfo.platform];
  return (
    <Screen>
      <Header />
      <ScreenBody>
        <ScreenTitle title="Shortcuts" subtitle={subtitle} />
        <Section label={listLabel}>
          <Card accent="brand">
            {SHORTCUT_CATALOG.map((shortcut, index) => (
              <Fragment key={shortcut.url}>
                {index > 0 && <Divider />}
                <ShortcutRow shortcut={shortcut} />
              </Fragment>
            ))}
          </Card>
        </Section>
        <Section label="Make your own">
          <Card>
            <AppText variant="caption" color="textMuted">
              Copy a link, then add a question or a name.
            </AppText>
            {EXAMPLE_URLS.map((url) => (
              <AppText key={url} selectable variant="code">
                {url}
              </AppText>
            ))}
          </Card>
        </Section>
        <Notice
          icon="lock-outline"
          message="A shortcut never deletes or buys anything, spends a Maximum use or uses the private cloud."
        />
      </ScreenBody>
    </Screen>
  );
}
