import type { ReactElement } from 'react';

import { AppText } from './app-text';
import { Icon } from './icon';
import { layoutStyles, Row } from './layout';

export function CheckList({ items }: { items: string[] }): ReactElement[] {
  return items.map((item) => (
    <Row key={item}>
      <Icon name="check-circle" size={22} color="successText" />
      <AppText style={layoutStyles.fill}>{item}</AppText>
    </Row>
  ));
}
