import { useState } from 'react';

import { useRuntime } from '@/contexts/runtime-context';
import type { Link } from '@/lib/links/parse-link';
import { quoteReference } from '@/lib/links/quote-reference';
import { resolveLink, type LinkTarget } from '@/lib/links/resolve-link';

import { showToast } from './show-toast';

export interface LibraryPrompt {
  id: string;
  link: Link;
  /** Empty when no library exists yet. */
  targets: LinkTarget[];
  isLibraryUnknown: boolean;
  /** Null cancels the request. */
  resolvePrompt: (target: LinkTarget | null) => void;
}

interface TargetSelection {
  /** Set while `selectTarget` waits for the user. */
  prompt: LibraryPrompt | null;
  /** Resolves with null when the user cancels or the link's document is unknown. */
  selectTarget: (link: Link) => Promise<LinkTarget | null>;
}

export function useTargetSelection(): TargetSelection {
  const runtime = useRuntime();
  const [prompt, setPrompt] = useState<LibraryPrompt | null>(null);

  async function selectTarget(link: Link): Promise<LinkTarget | null> {
    const resolution = await resolveLink(runtime, link);
    if (resolution.kind === 'resolved') return resolution.target;
    if (resolution.kind === 'unknownDocument') {
      showToast({
        icon: 'search-off',
        title: `No document named ${quoteReference(link.documentReference)}`,
        message: 'Check the name and the library, or import the file first.',
      });
      return null;
    }

    const target = await new Promise<LinkTarget | null>((resolvePrompt) =>
      setPrompt({
        id: runtime.services.createUuid(),
        link,
        targets: resolution.kind === 'noLibraries' ? [] : resolution.targets,
        isLibraryUnknown: resolution.kind === 'unknownLibrary',
        resolvePrompt,
      }),
    );
    setPrompt(null);
    return target;
  }

  return { prompt, selectTarget };
}
