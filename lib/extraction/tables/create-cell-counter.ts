import { ExtractionError } from '@/lib/extraction/extraction-error';
import { INPUT_LIMITS } from '@/lib/extraction/input-limits';

/** The returned function counts a row's filled cells and throws once a file has too many. */
export function createCellCounter(): (cells: string[]) => void {
  let cellCount = 0;
  return (cells) => {
    for (const cell of cells) if (cell !== '') cellCount += 1;
    if (cellCount > INPUT_LIMITS.maxCellCount) throw new ExtractionError('tooManyCells');
  };
}
