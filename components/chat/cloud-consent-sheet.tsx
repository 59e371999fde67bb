import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { IconTile } from '@/components/ui/icon-tile';
import { layoutStyles, Row } from '@/components/ui/layout';
import { Section } from '@/components/ui/section';
import { Sheet, SheetTitle } from '@/components/ui/sheet';
import { StatTile } from '@/components/ui/stat-tile';
import { Touchable } from '@/components/ui/touchable';
import { RADIUS, SPACING } from '@/constants/theme';
import { useColors } from '@/hooks/use-colors';
import { useConversation } from '@/hooks/use-threads';
import { formatNumber } from '@/lib/formatting/format-quantity';
import { useConsentStore, type PendingConsent } from '@/stores/consent-store';

/** Shows the consent request of any running answer, also after its Chat screen was left. */
export function CloudConsentHost(): ReactElement | null {
  const consent = useConsentStore(({ queue }) => queue.at(0));
  return consent ? <CloudConsentSheet key={consent.threadId} {...consent} /> : null;
}

function CloudConsentSheet({ threadId, request, resolveConsent }: PendingConsent): ReactElement {
  const messages = useConversation(threadId).data?.messages ?? [];
  const question =
    messages[
      messages.findIndex(
        (message) => message.role === 'assistant' && message.status === 'pending',
      ) - 1
    ];
  return (
    <Sheet accent="cloud" onClose={() => resolveConsent('notNow')}>
      <Row gap="md">
        <IconTile icon="cloud-upload" tone="cloud" />
        <SheetTitle>Use the private cloud?</SheetTitle>
      </Row>
      {question && (
        <AppText variant="bodyStrong" numberOfLines={2}>
          “{question.text}”
        </AppText>
      )}
      <AppText>
        This question needs more evidence than the model on this phone can read at once. Apple’s
        Private Cloud Compute can read it all.
      </AppText>
      <Section label="What would be sent">
        <Row gap="md">
          <StatTile
            value={formatNumber(request.passageCount)}
            label={request.passageCount === 1 ? 'passage' : 'passages'}
          />
          <StatTile value={formatNumber(request.characterCount)} label="characters" />
        </Row>
        <SentTextDisclosure sentText={request.sentText} />
      </Section>
      <Button label="Just Once" tone="cloud" onPress={() => resolveConsent('justOnce')} />
      <Button
        label="Always for this thread"
        tone="cloud"
        variant="outline"
        onPress={() => resolveConsent('alwaysForThread')}
      />
      <Button
        label="Not now"
        tone="cloud"
        variant="text"
        onPress={() => resolveConsent('notNow')}
      />
      <AppText
        variant="caption"
        color="textMuted"
        style={[layoutStyles.centerText, styles.footnote]}
      >
        Answers on this phone with fewer passages.
      </AppText>
    </Sheet>
  );
}

function SentTextDisclosure({ sentText }: { sentText: string }): ReactElement {
  const colors = useColors();
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <>
      <Touchable
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        style={[layoutStyles.row, styles.toggle, { backgroundColor: colors.surfaceVariant }]}
      >
        <Icon name="visibility" size={20} />
        <AppText variant="captionStrong" style={layoutStyles.fill}>
          See exactly what would be sent
        </AppText>
        <Icon name={isExpanded ? 'expand-less' : 'expand-more'} size={20} color="textMuted" />
      </Touchable>
      {isExpanded && (
        <Card>
          {/* One Text per paragraph: iOS does not draw a single text view of this height. */}
          {sentText.split('\n\n').map((paragraph, index) => (
            <AppText key={index} selectable variant="caption">
              {paragraph}
            </AppText>
          ))}
        </Card>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  toggle: { gap: SPACING.sm, paddingHorizontal: SPACING.md, borderRadius: RADIUS.control },
  footnote: { marginTop: -SPACING.md },
});
