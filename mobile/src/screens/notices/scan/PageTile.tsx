import { useNavigation } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { Icon, IconButton, Tappable, Text } from '../../../components';
import { scanPictureQuery } from '../../../lib/notices/readings';
import { movePage, removePage } from '../../../lib/notices/scan/pages';
import type { Scan, ScanPage } from '../../../lib/notices/scan/scans';
import { radius, spacing, themedStyles } from '../../../theme';
import type { Grips } from './grid';

function Thumbnail({ scanId, page }: { scanId: string; page: ScanPage }): ReactElement | null {
  const { data: uri } = useQuery(scanPictureQuery(scanId, page));
  if (uri === null) return <Icon name="document-text-outline" size={48} />;
  return uri ? (
    <Image aria-hidden source={{ uri }} resizeMethod="resize" style={StyleSheet.absoluteFill} />
  ) : null;
}

export function PageTile({ scan, at, grips }: { scan: Scan; at: number; grips: Grips }): ReactElement | null {
  const styles = useStyles();
  const navigation = useNavigation();
  const page = scan.pages[at];
  if (!page) return null;
  const name = `page ${at + 1}`;
  const isRefused = scan.refusal?.fileName === page.name;
  const isRetaken = scan.retake?.pageId === page.id;
  const move = (by: number): void => void movePage(scan.id, page.id, at + by);

  return (
    <View
      role="group"
      aria-label={`Page ${at + 1}: ${page.name}`}
      style={[styles.tile, isRetaken && styles.retaken, isRefused && styles.refused]}
    >
      {grips.surface(
        <View collapsable={false} style={styles.surface}>
          <Tappable
            aria-label={`Open ${name}`}
            onPress={() => navigation.navigate('NoticePages', { noticeId: scan.id, page: at + 1 })}
            style={styles.picture}
          >
            <Thumbnail scanId={scan.id} page={page} />
            <View style={styles.caption}>
              <Text
                variant="small"
                tone={isRefused ? 'danger' : isRetaken ? 'warning' : 'text'}
                numberOfLines={1}
                maxScale={1.3}
              >
                {at + 1} · {isRetaken ? 'To be replaced' : page.name}
              </Text>
            </View>
          </Tappable>
        </View>,
      )}
      <Tappable aria-label={`Remove ${name}`} onPress={() => removePage(scan.id, page)} style={styles.remove}>
        <View style={styles.disc}>
          <Icon name="close" size={18} tone="text" />
        </View>
      </Tappable>
      <View style={styles.tools}>
        <IconButton
          icon="arrow-back"
          size={20}
          label={`Move ${name} earlier`}
          disabled={at === 0}
          onPress={() => move(-1)}
        />
        {grips.handle(
          <View testID="drag-handle" collapsable={false} style={styles.handle}>
            <Icon name="reorder-three" size={26} />
          </View>,
        )}
        <IconButton
          icon="arrow-forward"
          size={20}
          label={`Move ${name} later`}
          disabled={at === scan.pages.length - 1}
          onPress={() => move(1)}
        />
      </View>
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  tile: {
    flex: 1,
    overflow: 'hidden',
    borderRadius: radius.md,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  retaken: { borderWidth: 2, borderColor: colors.warning },
  refused: { borderWidth: 2, borderColor: colors.danger },
  surface: { flex: 1 },
  picture: { flex: 1, alignItems: 'center', justifyContent: 'center', backgroundColor: colors.raised },
  caption: {
    position: 'absolute',
    left: 6,
    bottom: 6,
    maxWidth: '92%',
    paddingHorizontal: spacing.sm,
    paddingVertical: 3,
    borderRadius: radius.sm,
    backgroundColor: colors.card,
  },
  remove: { position: 'absolute', top: 0, right: 0, padding: spacing.sm },
  disc: {
    width: 28,
    height: 28,
    borderRadius: 14,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.card,
  },
  tools: { flexDirection: 'row' },
  handle: { flex: 1, alignItems: 'center', justifyContent: 'center' },
}));
