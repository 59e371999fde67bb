import type { IncomingFile } from './file-store';

export type PlatformName = 'ios' | 'android';

export interface FilePicker {
  /** Returns no files when the user cancels. */
  pickFiles(): Promise<IncomingFile[]>;
}

export interface ShareSheet {
  shareText(text: string): Promise<void>;
  /** Shares a stored file under its original name. */
  shareStoredFile(file: { filePath: string; fileName: string; mimeType: string }): Promise<void>;
  shareMarkdownFile(file: { fileName: string; text: string }): Promise<void>;
}

export type ExternalRequest =
  { kind: 'link'; url: string } | { kind: 'sharedFiles'; files: IncomingFile[] };

/** `ibid://` links, assistant actions and files that other apps share. */
export interface ExternalRequestSource {
  /** Also delivers the request that launched the app, once. Returns the unsubscribe function. */
  subscribeToRequests(listener: (request: ExternalRequest) => void): () => void;
}

export interface WakeLock {
  /** Keeps the screen on until the returned function is called. Locks may overlap. */
  acquireLock(): () => void;
}

export interface PdfPageViewProps {
  fileUri: string;
  /** 1-based. */
  pageNumber: number;
  /** The page fills exactly this size, which has the page's aspect ratio. */
  width: number;
  height: number;
  onError: () => void;
}

/** The platform capabilities that only screens use. */
export interface InterfaceServices {
  appInfo: { platform: PlatformName; version: string };
  externalRequests: ExternalRequestSource;
  filePicker: FilePicker;
  /** Opens the app's page in the system settings, where permissions are granted. */
  openAppSettings: () => Promise<void>;
  shareSheet: ShareSheet;
  wakeLock: WakeLock;
}
