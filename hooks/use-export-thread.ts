import { useRuntime } from '@/contexts/runtime-context';
import { useServices } from '@/contexts/services-context';
import { formatThreadMarkdown } from '@/lib/threads/format-markdown';
import { listMessages } from '@/lib/threads/list-messages';
import type { Thread } from '@/lib/threads/thread';

import { useAction, type Action } from './use-action';

/** Shares a thread as a Markdown file with its sources. */
export function useExportThread(): Action<[thread: Thread]> {
  const runtime = useRuntime();
  const { shareSheet } = useServices();
  return useAction(async (thread: Thread) => {
    const text = formatThreadMarkdown(thread, await listMessages(runtime, thread.id));
    await shareSheet.shareMarkdownFile({ fileName: `${thread.title}.md`, text });
  }, 'The thread wasn’t exported');
}
