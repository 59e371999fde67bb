import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { layoutStyles, Row } from '@/components/ui/layout';
import { LinkButton } from '@/components/ui/link-button';
import { SPACING } from '@/constants/theme';
import { useAppNavigation } from '@/hooks/use-app-navigation';

/** The last row of an answer card: `children` on the left and the Details link on the right. */
export function AnswerFooter({
  messageId,
  children,
}: {
  messageId: string;
  children?: ReactNode;
}): ReactElement {
  const navigation = useAppNavigation();
  return (
    <Row style={[layoutStyles.wrap, styles.footer]}>
      <Row style={[layoutStyles.wrap, styles.leading]}>{children}</Row>
      <LinkButton
        label="Details"
        style={styles.link}
        onPress={() => navigation.navigate('ResponseDetails', { messageId })}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  footer: { justifyContent: 'flex-end' },
  leading: { flexGrow: 1, flexShrink: 1, gap: 6 },
  // The touch area extends into the card's padding.
  link: { marginVertical: -SPACING.sm },
});
