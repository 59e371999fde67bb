import type { ImportFailureReason } from '@/lib/documents/document';
import { isRecording, type FileFormat } from '@/lib/extraction/file-format';
import { INPUT_LIMITS } from '@/lib/extraction/input-limits';
import { formatByteCount, formatNumber } from '@/lib/formatting/format-quantity';

const SPLIT_ADVICE = 'Split it into smaller files and import those.';

const FAILURE_MESSAGES: Record<ImportFailureReason, string> = {
  passwordProtected: 'This file has a password. Save a copy without it and import that.',
  corrupted: 'This file is damaged or incomplete. Save or download it again and import that.',
  word95Format: 'This file is in the Word 95 format. Save it as DOCX and import that.',
  noText: 'No text was found in this file.',
  tooManyPages: `This file has more than ${formatNumber(INPUT_LIMITS.maxPageCount)} pages. ${SPLIT_ADVICE}`,
  tooManyCells: `This file has more than ${formatNumber(INPUT_LIMITS.maxCellCount)} cells. ${SPLIT_ADVICE}`,
  tooMuchText: `This file holds more than ${formatByteCount(INPUT_LIMITS.maxPlainTextBytes)} of text. ${SPLIT_ADVICE}`,
  archiveTooLarge: `This file unpacks to more than ${formatByteCount(INPUT_LIMITS.maxInflatedBytes)}. ${SPLIT_ADVICE}`,
  recordingTooLong: `This recording is longer than ${INPUT_LIMITS.maxRecordingSec / 3600} hours. ${SPLIT_ADVICE}`,
  unsupportedImage:
    'This phone can’t open this kind of image. Save it as JPEG or PNG and import that.',
  recognitionFailed: 'The text in this scan couldn’t be read. Retry, or scan it again.',
  speechPermissionDenied:
    'To transcribe on this phone, Ibid needs the microphone and speech permissions. Allow them in Settings, then retry.',
  speechLanguageMissing:
    'This phone doesn’t have its offline speech language yet. Connect to Wi-Fi so it can download, then retry.',
  speechUnavailable:
    'This phone can’t transcribe speech by itself, and Ibid never sends audio elsewhere. Import a transcript instead.',
  noAudioTrack:
    'This file has no sound that this phone can play. Save it as M4A or MP3 and import that.',
  transcriptionFailed: 'The transcription stopped unexpectedly. Retry with Ibid open.',
  diskFull: 'This phone is out of storage. Free some space, then retry.',
  timeout: 'Reading this file took too long. Retry, or save it again in another format.',
  repeatedCrash: 'Ibid closed each time it read this file. Retry, or split it into smaller files.',
  editRefused: 'The edited copy in your drive is too large, or in a format Ibid can’t read.',
  unknown: 'This file couldn’t be read. Retry, or save it again in another format.',
};

export function describeImportFailure(reason: ImportFailureReason, format: FileFormat): string {
  if (reason === 'passwordProtected' && format === 'pdf') {
    return 'This PDF has a password. Save a copy without it and import that.';
  }
  if (reason === 'noText' && isRecording(format)) return 'No speech was found in this recording.';
  return FAILURE_MESSAGES[reason];
}
