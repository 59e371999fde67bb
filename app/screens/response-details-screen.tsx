import type { ReactElement } from 'react';

import {
  RETRIEVAL_QUALITY_BADGES,
  ROUTE_BADGES,
  VERIFICATION_BADGES,
} from '@/components/answers/answer-badges';
import { WarningNotices } from '@/components/answers/answer-notices';
import { StageMeters } from '@/components/answers/stage-meters';
import { PassagesSection } from '@/components/details/passages-section';
import { SentencesSection } from '@/components/details/sentences-section';
import { AppText } from '@/components/ui/app-text';
import { Badge, type BadgeProps } from '@/components/ui/badge';
import { Card } from '@/components/ui/card';
import { Header } from '@/components/ui/header';
import { Hero } from '@/components/ui/hero';
import { layoutStyles, Row } from '@/components/ui/layout';
import { QueryView } from '@/components/ui/query-view';
import { Screen, ScreenBody } from '@/components/ui/screen';
import { Section } from '@/components/ui/section';
import type { ScreenProps } from '@/constants/routes';
import { useRunDetail, type AnswerWithDetail } from '@/hooks/use-run-detail';
import { formatCount, formatSeconds } from '@/lib/formatting/format-quantity';

export function ResponseDetailsScreen({ route }: ScreenProps<'ResponseDetails'>): ReactElement {
  const detailQuery = useRunDetail(route.params.messageId);
  return (
    <Screen>
      <Header title="Response details" dismissal="close" />
      <QueryView query={detailQuery}>
        {(data) => (
          <ScreenBody>
            {data ? (
              <ResponseDetails {...data} />
            ) : (
              <Hero
                icon="info-outline"
                title="No details"
                message="This answer didn’t finish, or it was deleted."
              />
            )}
          </ScreenBody>
        )}
      </QueryView>
    </Screen>
  );
}

function ResponseDetails({ answer, detail }: AnswerWithDetail): ReactElement {
  const { retrieve, generate, verify } = detail.timingsMs;
  const sentBadge: BadgeProps =
    detail.sentChars === null
      ? { label: 'Nothing', icon: 'lock' }
      : { label: formatCount(detail.sentChars, 'character'), tone: 'cloud', icon: 'cloud-upload' };
  return (
    <>
      <Card accent="brand">
        <FactRow name="Verification" badge={VERIFICATION_BADGES[answer.verification]} />
        <FactRow
          name="Retrieval quality"
          badge={RETRIEVAL_QUALITY_BADGES[detail.retrievalQuality]}
        />
        <FactRow name="Route" badge={ROUTE_BADGES[answer.route]} />
        <FactRow name="Sent off the phone" badge={sentBadge} />
      </Card>
      {answer.warnings.length > 0 && (
        <Section label="Warnings">
          <WarningNotices answer={answer} />
        </Section>
      )}
      <SentencesSection answer={answer} />
      <Section label={`Timing · ${formatSeconds(retrieve + generate + verify)}`}>
        <Card>
          <StageMeters timingsMs={detail.timingsMs} />
        </Card>
      </Section>
      <PassagesSection answer={answer} detail={detail} />
    </>
  );
}

function FactRow({ name, badge }: { name: string; badge: BadgeProps }): ReactElement {
  return (
    <Row accessible aria-label={`${name}: ${badge.label}`} style={layoutStyles.spaceBetween}>
      <AppText variant="bodyStrong">{name}</AppText>
      <Badge {...badge} />
    </Row>
  );
}
