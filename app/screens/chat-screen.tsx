import type { ReactElement } from 'react';

import { ChatBanners } from '@/components/chat/chat-banners';
import { ChatHeader } from '@/components/chat/chat-header';
import { Composer } from '@/components/chat/composer';
import { MessageList } from '@/components/chat/message-list';
import { NewThreadView } from '@/components/chat/new-thread-view';
import { NoDocumentsView } from '@/components/chat/no-documents-view';
import { Header } from '@/components/ui/header';
import { QueryView } from '@/components/ui/query-view';
import { Screen } from '@/components/ui/screen';
import type { ScreenProps } from '@/constants/routes';
import { useRuntime } from '@/contexts/runtime-context';
import { useAction } from '@/hooks/use-action';
import { useAskQuestion } from '@/hooks/use-ask-question';
import { useChatData, type ChatData } from '@/hooks/use-chat-data';
import { setThreadDocuments } from '@/lib/threads/thread-operations';

export function ChatScreen(props: ScreenProps<'Chat'>): ReactElement {
  const { libraryId, threadId } = props.route.params;
  const chatQuery = useChatData(libraryId, threadId);
  return (
    <Screen shouldAvoidKeyboard>
      {!chatQuery.data && <Header />}
      <QueryView query={chatQuery}>{(chat) => <Chat {...props} {...chat} />}</QueryView>
    </Screen>
  );
}

function Chat({
  route,
  navigation,
  library,
  documents,
  thread,
  messages,
}: ScreenProps<'Chat'> & ChatData): ReactElement {
  const runtime = useRuntime();
  const { threadId } = route.params;
  const documentIds = (thread ?? route.params).documentIds ?? null;
  const askQuestion = useAskQuestion({ libraryId: library.id, threadId, documentIds });

  const scopeAction = useAction(async (newDocumentIds: string[] | null) => {
    if (thread) await setThreadDocuments(runtime, threadId, newDocumentIds);
    else navigation.setParams({ documentIds: newDocumentIds });
  }, 'The sources weren’t changed');

  const isNewThread = messages.length === 0;
  return (
    <>
      <ChatHeader
        libraryName={library.name}
        thread={thread}
        documents={documents}
        documentIds={documentIds}
        onChangeDocumentIds={scopeAction.run}
      />
      <ChatBanners library={library} />
      {!isNewThread && <MessageList messages={messages} onAsk={askQuestion} />}
      {isNewThread && documents.length === 0 && <NoDocumentsView library={library} />}
      {isNewThread && documents.length > 0 && (
        <NewThreadView
          libraryId={library.id}
          documents={documents}
          documentIds={documentIds}
          onAsk={askQuestion}
        />
      )}
      <Composer
        threadId={threadId}
        libraryId={library.id}
        isNewThread={isNewThread}
        onAsk={askQuestion}
      />
    </>
  );
}
