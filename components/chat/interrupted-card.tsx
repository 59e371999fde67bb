import type { ReactElement } from 'react';

import { Card } from '@/components/ui/card';
import { LinkButton } from '@/components/ui/link-button';
import { ListRow } from '@/components/ui/list-row';
import { useRetryAnswer } from '@/hooks/use-retry-answer';
import type { AnswerMessage } from '@/lib/threads/message';

/** An answer that was stopped or failed before any text was written. */
export function InterruptedCard({ answer }: { answer: AnswerMessage }): ReactElement {
  const retryAnswer = useRetryAnswer(answer);
  const retryLink = <LinkButton label="Retry" onPress={retryAnswer} />;
  return (
    <Card role="article">
      {answer.status === 'cancelled' ? (
        <ListRow
          icon="stop-circle"
          title="Stopped"
          subtitle="Nothing was written yet."
          trailing={retryLink}
        />
      ) : (
        <ListRow
          icon="error-outline"
          iconTone="error"
          title="This answer didn’t finish"
          subtitle="Your question is saved."
          trailing={retryLink}
        />
      )}
    </Card>
  );
}
