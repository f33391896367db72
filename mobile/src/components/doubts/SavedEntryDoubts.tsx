import type { Entry } from '@newsletter/shared';
import type { ReactElement } from 'react';
import { errorMessage } from '../../api';
import { answerGradeQuestion, saveEntry } from '../../store/records';
import { showToast } from '../overlays/toast';
import { DoubtList } from './DoubtList';

const report = (error: unknown): void => showToast({ message: errorMessage(error) });

/** The doubts of an entry on the calendar. An answer is saved at once. */
export function SavedEntryDoubts({ entry }: { entry: Entry }): ReactElement | null {
  return (
    <DoubtList
      entry={entry}
      onChange={(next) => saveEntry(entry.id, next).catch(report)}
      onAnswerGrade={(question, yes) => answerGradeQuestion(question, yes, entry.date).catch(report)}
    />
  );
}
