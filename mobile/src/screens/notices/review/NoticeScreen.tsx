import { useNavigation } from '@react-navigation/native';
import type { ComponentProps, ReactElement } from 'react';
import { askToConfirm, IconButton, Screen } from '../../../components';
import { discardNotice } from '../../../lib/notices/scan/uploads';
import { currentRecords } from '../../../store/records';

type NoticeScreenProps = Pick<ComponentProps<typeof Screen>, 'children' | 'footer' | 'scroll'> & {
  noticeId: string;
};

/** Review's frame, with what can be done to a notice in any state: see its pages, or delete it. */
export function NoticeScreen({ noticeId, ...screen }: NoticeScreenProps): ReactElement {
  const navigation = useNavigation();
  const remove = async (): Promise<void> => {
    const hasEntries = currentRecords().entriesOfNotice(noticeId).length > 0;
    const agreed = await askToConfirm({
      title: 'Delete this notice?',
      message: hasEntries
        ? 'Its pages are deleted for the whole family. Its entries stay on the calendar.'
        : 'Its pages are deleted for the whole family, and nothing from it is added to the calendar.',
      confirmLabel: 'Delete',
      danger: true,
    });
    if (!agreed) return;
    navigation.goBack();
    await discardNotice(noticeId);
  };
  const actions = (
    <>
      <IconButton
        icon="document-text-outline"
        label="View pages"
        onPress={() => navigation.navigate('NoticePages', { noticeId })}
      />
      <IconButton icon="trash-outline" label="Delete notice" size={22} onPress={remove} />
    </>
  );
  return <Screen title="Review" leading="back" actions={actions} {...screen} />;
}
