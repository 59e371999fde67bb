import type { IconName } from '@/constants/icons';
import type { PlatformName } from '@/lib/services/interface-services';

export interface Shortcut {
  title: string;
  icon: IconName;
  /** Must match the phrases in `app-intents/` and the Android shortcuts plugin. */
  phrases: Record<PlatformName, string>;
  url: string;
}

export const SHORTCUT_CATALOG: Shortcut[] = [
  {
    title: 'Ask a question',
    icon: 'question-answer',
    phrases: { ios: 'Ask Ibid', android: 'Open Ask in Ibid' },
    url: 'ibid://ask',
  },
  {
    title: 'Search your files',
    icon: 'search',
    phrases: { ios: 'Search Ibid', android: 'Search for deposit in Ibid' },
    url: 'ibid://search',
  },
  {
    title: 'Summarize a library',
    icon: 'summarize',
    phrases: { ios: 'Summarize with Ibid', android: 'Open Summarize in Ibid' },
    url: 'ibid://summarize',
  },
  {
    title: 'Add files',
    icon: 'note-add',
    phrases: { ios: 'Add files to Ibid', android: 'Open Add files in Ibid' },
    url: 'ibid://import',
  },
  {
    title: 'Open a library',
    icon: 'folder',
    phrases: { ios: 'Open my library in Ibid', android: 'Open Library in Ibid' },
    url: 'ibid://library',
  },
];
