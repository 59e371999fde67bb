import { existsSync, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

export interface Evidence {
  documentName: string | null;
  /** Exact substrings of the document. Any one of them is sufficient. */
  evidence: string[];
}

export interface EvaluationQuestion extends Evidence {
  id: string;
  question: string;
  kind: 'answerable' | 'offTopic' | 'nearMiss';
  previousQuestions?: string[];
  additionalEvidence?: Evidence[];
  libraryName?: string;
}

export interface EvaluationLibrary {
  documentPaths: string[];
  questions: EvaluationQuestion[];
}

export interface EvaluationSet {
  /** In file order. */
  questions: EvaluationQuestion[];
  libraries: EvaluationLibrary[];
}

/** Reads `documents/`, `questions.jsonl` and the optional `libraries.json`. */
export function readEvaluationSet(setDirectory: string): EvaluationSet {
  const questions: EvaluationQuestion[] = readFileSync(
    path.join(setDirectory, 'questions.jsonl'),
    'utf8',
  )
    .split('\n')
    .filter((line) => line.trim() !== '')
    .map((line) => JSON.parse(line));

  const documentDirectory = path.join(setDirectory, 'documents');
  const resolveDocument = (name: string): string => path.join(documentDirectory, name);
  const librariesPath = path.join(setDirectory, 'libraries.json');
  if (!existsSync(librariesPath)) {
    const documentPaths = readdirSync(documentDirectory).map(resolveDocument);
    return { questions, libraries: [{ documentPaths, questions }] };
  }

  const namesByLibrary: Record<string, string[]> = JSON.parse(readFileSync(librariesPath, 'utf8'));
  const libraries = Object.entries(namesByLibrary).map(([libraryName, documentNames]) => ({
    documentPaths: documentNames.map(resolveDocument),
    questions: questions.filter((question) => question.libraryName === libraryName),
  }));
  return { questions, libraries };
}
