export interface Thread {
  id: string;
  libraryId: string;
  title: string;
  /** The user chose "Always for this thread" in the cloud consent sheet. */
  cloudAlways: boolean;
  /** Null means every document in the library, including later imports. */
  documentIds: string[] | null;
  /** ISO 8601. */
  updatedAt: string;
}
