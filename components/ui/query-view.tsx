import type { ReactElement, ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';

import { DURATION_MS, SPACING } from '@/constants/theme';
import { useColors } from '@/hooks/use-colors';
import type { QueryState } from '@/hooks/use-live-query';

import { Button } from './button';
import { Hero } from './hero';
import { layoutStyles } from './layout';
import { ScreenBody } from './screen';

interface QueryViewProps<Data> {
  query: QueryState<Data>;
  children: (data: Data) => ReactNode;
}

/** Renders the loading state, the error state, or `children` with the query's data. */
export function QueryView<Data>({ query, children }: QueryViewProps<Data>): ReactNode {
  if (query.data !== undefined) return children(query.data);
  if (!query.isError) return <LoadingView />;
  return (
    <ScreenBody>
      <Hero
        icon="error-outline"
        accent="error"
        title="This didn’t load"
        message="Nothing was lost. Try again, and restart Ibid if it keeps happening."
      />
      <Button label="Try again" icon="refresh" variant="outline" onPress={() => query.refetch()} />
    </ScreenBody>
  );
}

/** Fades in after a delay, so that a fast load shows no spinner. */
export function LoadingView(): ReactElement {
  const colors = useColors();
  return (
    <Animated.View
      entering={FadeIn.delay(DURATION_MS.enter)}
      style={[layoutStyles.center, styles.loading]}
    >
      <ActivityIndicator aria-label="Loading" size="large" color={colors.brand} />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  loading: { flexGrow: 1, padding: SPACING.xxl },
});
