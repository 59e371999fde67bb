import type { ReactElement } from 'react';

import { Hero } from '@/components/ui/hero';
import { Column } from '@/components/ui/layout';
import { ListRow } from '@/components/ui/list-row';
import { Notice } from '@/components/ui/notice';
import { ScreenBody } from '@/components/ui/screen';

export function ImportGuidance(): ReactElement {
  return (
    <ScreenBody>
      <Hero
        icon="note-add"
        title={'Add your\nfirst file'}
        message="Ibid reads it on this phone. Then you can ask about it."
      />
      <Column>
        <ListRow
          icon="description"
          title="Documents"
          subtitle="PDF, Word, Excel, PowerPoint, text, CSV, code"
        />
        <ListRow
          icon="document-scanner"
          title="Photos and scans"
          subtitle="The text in them is read for you"
        />
        <ListRow
          icon="graphic-eq"
          title="Audio and video"
          subtitle="Transcribed, with times you can jump to"
        />
        <Notice message="Export Pages, Numbers and Keynote files to PDF first." />
      </Column>
    </ScreenBody>
  );
}
