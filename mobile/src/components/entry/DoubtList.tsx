import {
  applyFix,
  daySchema,
  type Doubt,
  editEntry,
  endDateAfterMove,
  type EntryFields,
  type GradeDoubt,
  isUndated,
  withoutDoubts,
} from '@newsletter/shared';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useChildren } from '../../store/records';
import { radius, spacing, themedStyles, TOUCH, wash } from '../../theme';
import { DateField } from '../form/momentFields';
import { Icon } from '../Icon';
import { Tappable } from '../Tappable';
import { Text } from '../Text';

interface DoubtListProps<T> {
  entry: T;
  onChange: (entry: T) => void;
  onAnswerGrade: (question: GradeDoubt, yes: boolean) => void;
}

interface Answer {
  label: string;
  give: () => void;
}

const isAboutTheDate = ({ kind }: Doubt): boolean => kind === 'no-date' || kind === 'unconfirmed';

/** Why an entry needs a check, each reason with the answers that settle it in one tap. */
export function DoubtList<T extends EntryFields>({
  entry,
  onChange,
  onAnswerGrade,
}: DoubtListProps<T>): ReactElement | null {
  const styles = useStyles();
  const children = useChildren();
  if (entry.kind !== 'needs_check' || entry.doubts.length === 0) return null;

  const answersTo = (doubt: Doubt): Answer[] => {
    const dismiss = (): void => onChange(withoutDoubts(entry, (other) => other === doubt));
    if (doubt.kind === 'grade') {
      return [true, false].map((yes) => ({
        label: yes ? 'Yes' : 'No',
        give: () => onAnswerGrade(doubt, yes),
      }));
    }
    if (doubt.kind === 'unmatched') {
      const assignments = children.map(({ id, name }) => ({
        label: `For ${name}`,
        give: () => onChange(editEntry(entry, { childIds: [id] } as Partial<T>)),
      }));
      return children.length === 1 ? assignments : [...assignments, { label: 'For everyone', give: dismiss }];
    }
    const fixes = doubt.fixes.map((fix) => ({
      label: fix.label,
      give: () => onChange(applyFix(entry, doubt, fix)),
    }));
    // Only a date answers these: dismissing them would pass the day of the scan off as the event's.
    if (fixes.length > 0 || (isUndated(entry) && isAboutTheDate(doubt))) return fixes;
    return [{ label: doubt.kind === 'unconfirmed' ? 'It is confirmed now' : 'Looks right', give: dismiss }];
  };

  const setDate = (date: string): void => {
    if (!daySchema.safeParse(date).success) return;
    const dated = editEntry(entry, { date, endDate: endDateAfterMove(entry, date) } as Partial<T>);
    onChange(withoutDoubts(dated, isAboutTheDate));
  };

  return (
    <View style={styles.box}>
      {entry.doubts.map((doubt) => {
        const answers = answersTo(doubt);
        return (
          <View key={doubt.kind + doubt.reason} style={styles.doubt}>
            <View style={styles.reason}>
              <Icon name="help-circle" tone="warning" />
              <Text variant="row" style={styles.words}>
                {doubt.reason}
              </Text>
            </View>
            {answers.length > 0 && (
              <View style={styles.answers}>
                {answers.map(({ label, give }, at) => (
                  <Tappable key={at} onPress={give} style={styles.answer}>
                    <Text variant="row" weight="600" center>
                      {label}
                    </Text>
                  </Tappable>
                ))}
              </View>
            )}
          </View>
        );
      })}
      {isUndated(entry) && (
        <View style={[styles.answer, styles.picker]}>
          <DateField label="Give it a date" value={null} suggestion={entry.date} onChange={setDate} />
        </View>
      )}
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  box: { gap: 12, padding: 12, borderRadius: radius.md, backgroundColor: wash(colors.warning) },
  doubt: { gap: spacing.sm },
  reason: { flexDirection: 'row', gap: spacing.sm },
  words: { flex: 1 },
  answers: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
  picker: { paddingHorizontal: 0 },
  answer: {
    flexGrow: 1,
    maxWidth: '100%',
    minHeight: TOUCH,
    justifyContent: 'center',
    paddingHorizontal: 14,
    paddingVertical: spacing.xs,
    borderRadius: radius.sm,
    borderWidth: 1,
    borderColor: colors.warning,
    backgroundColor: colors.card,
  },
}));
