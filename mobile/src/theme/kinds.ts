import type { EntryKind } from '@newsletter/shared';

export const KIND_LABELS: Record<EntryKind, string> = {
  announcement: 'Announcement',
  needs_check: 'Needs check',
  user_added: 'Added by us',
};
