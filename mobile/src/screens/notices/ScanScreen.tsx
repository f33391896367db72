import { LIMITS } from '@newsletter/shared';
import { type ReactElement, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  askToConfirm,
  Banner,
  Button,
  EmptyState,
  Group,
  IconButton,
  Row,
  Screen,
  showToast,
  Text,
} from '../../components';
import { countOf } from '../../lib/format';
import { newId } from '../../lib/ids';
import { useNoticeList } from '../../lib/notices/list';
import { camera } from '../../lib/notices/device/camera';
import { pickFiles } from '../../lib/notices/device/documents';
import { pickPhotos } from '../../lib/notices/device/photos';
import { roomIn } from '../../lib/notices/scan/pages';
import { carryOverEdits, dropUnusedRetake } from '../../lib/notices/scan/retake';
import { pickSample } from '../../lib/notices/scan/sample';
import { forgetScan, oldestFirst, type Scan, scans } from '../../lib/notices/scan/scans';
import { queueScan } from '../../lib/notices/scan/uploads';
import type { StackProps } from '../../navigation/routes';
import { spacing } from '../../theme';
import { PageGrid } from './scan/PageGrid';
import { usePicking } from './scan/usePicking';

/** The draft that was asked for, or else the one that was left unfinished. */
function draftToOpen(noticeId: string | undefined): Scan | undefined {
  const drafts = scans
    .all()
    .filter(({ state }) => state === 'draft')
    .sort(oldestFirst);
  return noticeId
    ? drafts.find(({ id, retake }) => id === noticeId || retake?.noticeId === noticeId)
    : drafts[0];
}

export function ScanScreen(props: StackProps<'Scan'>): ReactElement {
  const isLoaded = scans.use(({ scope }) => scope !== null);
  return isLoaded ? (
    <ScanDraft {...props} />
  ) : (
    <Screen title="Scan" leading="close">
      {null}
    </Screen>
  );
}

function ScanDraft({ navigation, route }: StackProps<'Scan'>): ReactElement {
  const [scanId] = useState(() => draftToOpen(route.params?.noticeId)?.id ?? newId());
  const scan = scans.use(({ values }) => values[scanId]);
  const isFirstScan = useNoticeList().length === 0;
  const { pick, busy, problems, cameraDenied, cameraRefused } = usePicking(scanId);
  const room = roomIn(scan);
  const retaken = scan ? scan.pages.findIndex(({ id }) => id === scan.retake?.pageId) + 1 : 0;

  useEffect(
    () => navigation.addListener('beforeRemove', () => void dropUnusedRetake(scanId)),
    [navigation, scanId],
  );

  const analyse = (): void => {
    Promise.all([queueScan(scanId), scan && carryOverEdits(scan)]).catch(() =>
      showToast({ message: 'This device could not store the notice. Keep the app open until it is sent.' }),
    );
    navigation.replace('Review', { noticeId: scanId });
  };
  const startOver = async (): Promise<void> => {
    const message = 'They have not been analysed, and are removed from this scan.';
    if (await askToConfirm({ title: 'Remove all pages?', message, confirmLabel: 'Remove', danger: true }))
      await forgetScan(scanId);
  };

  const footer = (scan || busy) && (
    <View style={styles.buttons}>
      {scan && room > 0 && !cameraDenied && (
        <Button
          label="Take photo"
          icon="camera"
          variant="tinted"
          onPress={() => pick(camera.takePhoto)}
          style={styles.button}
        />
      )}
      <Button
        label="Analyse"
        icon="scan"
        disabled={busy}
        busy={busy}
        onPress={analyse}
        style={styles.button}
      />
    </View>
  );
  const sources = room > 0 && (
    <Group>
      <Row icon="images-outline" label="Choose photos" onPress={() => pick(() => pickPhotos(room))} />
      <Row icon="document-outline" label="Choose a PDF" onPress={() => pick(pickFiles)} />
      {isFirstScan && !scan && (
        <Row icon="sparkles-outline" label="Try a sample notice" onPress={() => pick(pickSample)} />
      )}
    </Group>
  );
  return (
    <Screen
      title="Scan"
      leading="close"
      actions={
        scan && <IconButton icon="trash-outline" size={22} label="Remove all pages" onPress={startOver} />
      }
      footer={footer}
    >
      {(cameraDenied || cameraRefused) && (
        <Banner
          tone="warning"
          icon="videocam-off-outline"
          title="Camera access is off"
          message={`You can still choose photos or a PDF. To take photos here, allow the camera in ${camera.openSettings ? 'Settings' : 'this site’s settings, beside the browser’s address bar'}.`}
          action={camera.openSettings ? { label: 'Open Settings', onPress: camera.openSettings } : undefined}
        />
      )}
      {scan?.refusal && (
        <Banner
          tone="danger"
          title="The notice was not accepted"
          message={`${scan.refusal.message} Your pages are still here.`}
        />
      )}
      {problems.length > 0 && <Banner tone="danger" message={problems.join('\n')} />}
      {retaken > 0 && (
        <Banner
          icon="camera-reverse-outline"
          message={`The next photo you add replaces page ${retaken}. The notice is then read afresh.`}
        />
      )}
      {scan ? (
        <View style={styles.pages}>
          <Text role="heading" aria-level={2} variant="caption" style={styles.caption}>
            {countOf(scan.pages.length, 'page')} ·{' '}
            {room > 0 ? `up to ${LIMITS.pagesPerNotice}` : 'the most a notice can have'}
          </Text>
          <PageGrid scan={scan} />
        </View>
      ) : (
        <EmptyState
          icon="scan-outline"
          title="Add the notice’s pages"
          message={`Lay each page flat in good light, with all of it in view. A notice can have up to ${LIMITS.pagesPerNotice} pages.`}
        >
          {!cameraDenied && (
            <Button icon="camera" label="Take photo" onPress={() => pick(camera.takePhoto)} />
          )}
        </EmptyState>
      )}
      {sources}
    </Screen>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: { flexGrow: 1 },
  pages: { gap: spacing.sm },
  caption: { paddingHorizontal: spacing.xs },
});
