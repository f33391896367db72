import type { Entry } from '@newsletter/shared';
import type { ReactElement } from 'react';
import { DoubtList } from '../../components/entry';
import { toastError } from '../../hooks/useServerCall';
import { answerGradeQuestion, saveEntry } from '../../store/records';

/** The doubts of an entry on the calendar. An answer is saved at once. */
export function SavedEntryDoubts({ entry }: { entry: Entry }): ReactElement | null {
  return (
    <DoubtList
      entry={entry}
      onChange={(next) => saveEntry(entry.id, next).catch(toastError)}
      onAnswerGrade={(question, yes) => answerGradeQuestion(question, yes, entry.date).catch(toastError)}
    />
  );
}
