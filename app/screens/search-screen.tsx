import { useDeferredValue, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SearchResults } from '@/components/search/search-results';
import { Button } from '@/components/ui/button';
import { Header } from '@/components/ui/header';
import { Hero } from '@/components/ui/hero';
import { IconButton } from '@/components/ui/icon-button';
import { Screen, ScreenBody, ScreenFooter } from '@/components/ui/screen';
import { TextField } from '@/components/ui/text-field';
import type { RootStackParamList, ScreenProps } from '@/constants/routes';
import { useStartThread } from '@/hooks/use-start-thread';
import { MAX_QUESTION_LENGTH } from '@/lib/answering/question-request';

export function SearchScreen({ route: { params } }: ScreenProps<'Search'>): ReactElement {
  // A link can replace the parameters of an open Search screen; the key then resets the field.
  return <LibrarySearch key={`${params.libraryId}:${params.query}`} {...params} />;
}

function LibrarySearch({
  libraryId,
  query: initialQuery = '',
}: RootStackParamList['Search']): ReactElement {
  const startThread = useStartThread();
  const [fieldText, setFieldText] = useState(initialQuery);
  const query = useDeferredValue(fieldText);
  const hasQuery = query.trim() !== '';

  return (
    <Screen shouldAvoidKeyboard>
      <Header>
        <View style={styles.field}>
          <TextField
            label="Search this library"
            placeholder="Search this library"
            autoFocus={initialQuery === ''}
            autoCapitalize="none"
            autoCorrect={false}
            returnKeyType="search"
            maxLength={MAX_QUESTION_LENGTH}
            value={fieldText}
            onChangeText={setFieldText}
            trailing={
              fieldText !== '' && (
                <IconButton
                  icon="close"
                  iconSize={20}
                  label="Clear"
                  onPress={() => setFieldText('')}
                />
              )
            }
          />
        </View>
      </Header>
      {hasQuery ? (
        <SearchResults libraryId={libraryId} query={query} />
      ) : (
        <ScreenBody>
          <Hero
            icon="search"
            title="Find any passage"
            message="Type a word, a name or a number. Search runs on this phone and needs no model."
          />
        </ScreenBody>
      )}
      {hasQuery && (
        <ScreenFooter>
          <Button
            label="Ask about this"
            icon="chat"
            variant="outline"
            onPress={() => startThread({ libraryId, question: query })}
          />
        </ScreenFooter>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  field: { paddingRight: 6 },
});
