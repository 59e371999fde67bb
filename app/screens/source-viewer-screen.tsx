import type { ReactElement } from 'react';

import { AppText } from '@/components/ui/app-text';
import { Header } from '@/components/ui/header';
import { Hero } from '@/components/ui/hero';
import { IconButton } from '@/components/ui/icon-button';
import { layoutStyles, Row } from '@/components/ui/layout';
import { QueryView } from '@/components/ui/query-view';
import { Screen, ScreenBody, ScreenFooter } from '@/components/ui/screen';
import { SourceContent } from '@/components/viewer/source-content';
import { DELETED_SOURCE_NOTICE } from '@/constants/answer-labels';
import type { ScreenProps, SourceTarget } from '@/constants/routes';
import { useLiveQuery } from '@/hooks/use-live-query';
import { openSource } from '@/lib/viewing/open-source';

export function SourceViewerScreen({
  route,
  navigation,
}: ScreenProps<'SourceViewer'>): ReactElement {
  const { targets, targetIndex } = route.params;
  const showTarget = (index: number): void => navigation.setParams({ targetIndex: index });
  return (
    <Screen>
      <SourceLoader key={targetIndex} target={targets[targetIndex]} />
      {targets.length > 1 && (
        <ScreenFooter hasDivider>
          <Row>
            <IconButton
              variant="outline"
              icon="chevron-left"
              label="Previous source"
              isDisabled={targetIndex === 0}
              onPress={() => showTarget(targetIndex - 1)}
            />
            <AppText
              aria-live="polite"
              variant="label"
              color="textMuted"
              style={[layoutStyles.fill, layoutStyles.centerText]}
            >
              Source {targetIndex + 1} of {targets.length}
            </AppText>
            <IconButton
              variant="outline"
              icon="chevron-right"
              label="Next source"
              isDisabled={targetIndex === targets.length - 1}
              onPress={() => showTarget(targetIndex + 1)}
            />
          </Row>
        </ScreenFooter>
      )}
    </Screen>
  );
}

function SourceLoader({ target }: { target: SourceTarget }): ReactElement {
  const sourceQuery = useLiveQuery({
    key: ['source', target],
    topics: ['documents'],
    load: (runtime) => openSource(runtime, target),
  });
  if (sourceQuery.data) return <SourceContent source={sourceQuery.data} label={target.label} />;
  return (
    <>
      <Header dismissal="close" />
      <QueryView query={sourceQuery}>
        {() => (
          <ScreenBody>
            <Hero accent="warning" {...DELETED_SOURCE_NOTICE} />
          </ScreenBody>
        )}
      </QueryView>
    </>
  );
}
