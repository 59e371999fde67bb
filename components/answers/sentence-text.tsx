import { Fragment, type ReactElement } from 'react';
import { Text, type TextStyle } from 'react-native';

import { InlineCitationChip } from '@/components/sources/citation-chip';
import type { CitationHandler } from '@/components/sources/use-open-citation';
import { StyledSpans } from '@/components/ui/styled-spans';
import { FONT_FAMILY } from '@/constants/typography';
import { useColors } from '@/hooks/use-colors';
import type { AnswerSentence } from '@/lib/answer-text/text-block';
import type { Citation } from '@/lib/threads/message';

const EMPHASIS_STYLE: TextStyle = { fontFamily: FONT_FAMILY.strong };

/** Both are omitted while an answer is streaming. */
export interface CitationProps {
  citations?: Citation[];
  onOpenCitation?: CitationHandler;
}

/** A sentence and its chips, inside a parent Text. An unsupported sentence is marked. */
export function SentenceText({
  sentence,
  citations,
  onOpenCitation,
}: CitationProps & { sentence: AnswerSentence }): ReactElement {
  const colors = useColors();
  const unsupportedStyle: TextStyle = {
    backgroundColor: colors.warningContainer,
    textDecorationLine: 'underline',
    textDecorationColor: colors.warning,
  };
  return (
    <>
      <Text style={sentence.check?.status === 'unsupported' && unsupportedStyle}>
        <StyledSpans
          text={sentence.text}
          spans={sentence.emphasisSpans.map((span) => ({ ...span, style: EMPHASIS_STYLE }))}
        />
      </Text>
      {sentence.citations.map((citation) => (
        <Fragment key={citation.label}>
          {' '}
          <InlineCitationChip
            label={citation.label}
            isDeleted={citations?.some(({ label, source }) => label === citation.label && !source)}
            onPress={onOpenCitation && (() => onOpenCitation(citation))}
          />
        </Fragment>
      ))}
    </>
  );
}
