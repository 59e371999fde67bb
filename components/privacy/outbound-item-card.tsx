import { format } from 'date-fns/format';
import type { ReactElement } from 'react';

import { ROUTE_BADGES } from '@/components/answers/answer-badges';
import { STORAGE_MODE_BADGES } from '@/components/libraries/library-text';
import { AppText } from '@/components/ui/app-text';
import { Badge } from '@/components/ui/badge';
import { Card } from '@/components/ui/card';
import { layoutStyles, Row } from '@/components/ui/layout';
import { ListRow } from '@/components/ui/list-row';
import type { CloudRequest } from '@/lib/database/cloud-request-repository';
import { formatCount } from '@/lib/formatting/format-quantity';
import type { Library } from '@/lib/libraries/library';

export function OutboundItemCard({ item }: { item: CloudRequest | Library }): ReactElement {
  return 'sentAt' in item ? (
    <CloudRequestCard request={item} />
  ) : (
    <DriveLibraryCard library={item} />
  );
}

function CloudRequestCard({ request }: { request: CloudRequest }): ReactElement {
  const { threadTitle, passageCount, characterCount, fileNames, sentAt } = request;
  const amount = `${formatCount(passageCount, 'passage')}, ${formatCount(characterCount, 'character')}`;
  return (
    <Card accessible>
      <ListRow
        title={threadTitle ?? 'A deleted thread'}
        maxTitleLines={2}
        subtitle={fileNames.length > 0 ? `${amount}\nFrom ${fileNames.join(', ')}` : amount}
      />
      <Row style={layoutStyles.spaceBetween}>
        <Badge {...ROUTE_BADGES.cloud} />
        <AppText variant="caption" color="textMuted">
          {format(sentAt, 'MMM d, yyyy, h:mm a')}
        </AppText>
      </Row>
    </Card>
  );
}

function DriveLibraryCard({ library }: { library: Library }): ReactElement {
  return (
    <Card accessible>
      <ListRow
        title={library.name}
        subtitle={`${formatCount(library.documentCount, 'document')} and this library’s threads`}
      />
      <Row>
        <Badge {...STORAGE_MODE_BADGES.cloudDrive} />
      </Row>
    </Card>
  );
}
