import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { DocumentRevision } from '@/lib/documents/document';
import type { LimitReason } from '@/lib/plans/plan-limits';
import type { SourceHighlight } from '@/lib/viewing/open-source';

/** What the Source viewer opens. */
export interface SourceTarget extends DocumentRevision, SourceHighlight {
  label: string | null;
}

export type LibraryTabParamList = {
  Documents: undefined;
  Threads: undefined;
};

export type RootStackParamList = {
  CapabilityGate: undefined;
  Libraries: undefined;
  Library: { libraryId: string } & Partial<NavigatorScreenParams<LibraryTabParamList>>;
  Search: { libraryId: string; query?: string };
  /** `documentIds` applies to a thread that has no message yet. */
  Chat: { libraryId: string; threadId: string; documentIds?: string[] | null };
  SourceViewer: { targets: SourceTarget[]; targetIndex: number };
  ResponseDetails: { messageId: string };
  Plans: { reason?: LimitReason } | undefined;
  Settings: undefined;
  Telemetry: undefined;
  Privacy: undefined;
  Shortcuts: undefined;
  Licenses: undefined;
};

export type ScreenProps<RouteName extends keyof RootStackParamList> = NativeStackScreenProps<
  RootStackParamList,
  RouteName
>;
