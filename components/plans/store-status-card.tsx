import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';

import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Column } from '@/components/ui/layout';
import { ListRow } from '@/components/ui/list-row';
import { STORE_NAMES } from '@/constants/plan-names';
import { useServices } from '@/contexts/services-context';
import { useColors } from '@/hooks/use-colors';

interface StoreStatusCardProps {
  isLoading: boolean;
  onRetry: () => void;
}

/** Replaces the products while they load, and when the store is unreachable. */
export function StoreStatusCard({ isLoading, onRetry }: StoreStatusCardProps): ReactElement {
  const colors = useColors();
  const storeName = STORE_NAMES[useServices().appInfo.platform];

  if (isLoading) {
    return (
      <Card aria-busy accent="brand">
        <ListRow
          icon="storefront"
          title="Getting prices"
          subtitle={`They come from ${storeName}.`}
          trailing={<ActivityIndicator color={colors.brand} />}
        />
      </Card>
    );
  }
  return (
    <Card accent="brand">
      <Column>
        <ListRow
          icon="wifi-off"
          title={`Can’t reach ${storeName}`}
          subtitle="Your current plan keeps working. Connect to see prices or change it."
        />
        <Button label="Try again" icon="refresh" variant="outline" onPress={onRetry} />
      </Column>
    </Card>
  );
}
