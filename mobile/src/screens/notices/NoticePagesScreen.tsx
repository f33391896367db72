import { useQuery } from '@tanstack/react-query';
import { type ReactElement, useRef, useState } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { errorMessage } from '../../api';
import { Button, EmptyState, IconButton, Screen } from '../../components';
import { pictureQuery, scanPictureQuery } from '../../lib/notices/readings';
import { scans } from '../../lib/notices/scan/scans';
import type { StackProps } from '../../navigation/routes';
import { useNotice } from '../../store/records';
import { useTheme } from '../../theme';
import { PagePicture } from './pages/PagePicture';
import type { Zoom } from './pages/ZoomableView';

const ZOOM_STEP = 1.6;

/** A notice's pages at full size: the server's once it has them, and until then the device's own. */
export function NoticePagesScreen({ route: { params } }: StackProps<'NoticePages'>): ReactElement {
  const { noticeId, region } = params;
  const { colors } = useTheme();
  const notice = useNotice(noticeId);
  const held = scans.use(({ values }) => values[noticeId]?.pages);
  const opened = Number(params.page ?? 1);
  const [chosen, setChosen] = useState(opened);
  const zoom = useRef<Zoom>(null);

  const isRead = notice?.status === 'ready';
  const count = (isRead ? notice.pageCount : notice?.pageKeys.length) ?? held?.length ?? 0;
  const page = Math.max(1, Math.min(chosen, count));
  const heldPage = notice ? undefined : held?.[page - 1];
  const picture = useQuery({
    ...(heldPage ? scanPictureQuery(noticeId, heldPage) : pictureQuery(noticeId, page, isRead)),
    enabled: count > 0,
  });
  const title = count > 0 ? `Page ${page} of ${count}` : 'Pages';

  const content = (): ReactElement => {
    if (count === 0)
      return (
        <EmptyState
          icon="document-outline"
          title="This notice was deleted"
          message="Its pages went with it."
        />
      );
    if (picture.data) {
      return (
        <PagePicture
          key={picture.data}
          uri={picture.data}
          label={title}
          region={page === opened ? region : undefined}
          zoom={zoom}
        />
      );
    }
    if (picture.data === null) {
      return (
        <EmptyState
          icon="document-outline"
          title={heldPage?.name ?? 'No picture yet'}
          message="This file can be shown once it has been read."
        />
      );
    }
    if (!picture.failureReason)
      return <ActivityIndicator aria-label="Loading" color={colors.accent} style={styles.waiting} />;
    return (
      <EmptyState
        icon="cloud-offline-outline"
        title="This page is not on this device"
        message={errorMessage(picture.failureReason)}
      >
        <Button label="Try again" onPress={() => picture.refetch()} />
      </EmptyState>
    );
  };

  const footer = count > 0 && (
    <View style={styles.tools}>
      <IconButton
        icon="chevron-back"
        label="Previous page"
        disabled={page <= 1}
        onPress={() => setChosen(page - 1)}
      />
      <View style={styles.tools}>
        <IconButton
          icon="remove-circle-outline"
          label="Zoom out"
          onPress={() => zoom.current?.by(1 / ZOOM_STEP)}
        />
        <IconButton icon="add-circle-outline" label="Zoom in" onPress={() => zoom.current?.by(ZOOM_STEP)} />
      </View>
      <IconButton
        icon="chevron-forward"
        label="Next page"
        disabled={page >= count}
        onPress={() => setChosen(page + 1)}
      />
    </View>
  );
  return (
    <Screen title={title} leading="close" scroll={false} footer={footer}>
      {content()}
    </Screen>
  );
}

const styles = StyleSheet.create({
  waiting: { flex: 1 },
  tools: { flexDirection: 'row', justifyContent: 'space-between', gap: 16 },
});
