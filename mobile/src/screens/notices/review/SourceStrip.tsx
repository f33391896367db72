import type { PageSummary, Source } from '@newsletter/shared';
import { useNavigation } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { Image, ScrollView, View } from 'react-native';
import { Tappable, Text } from '../../../components';
import { pictureQuery } from '../../../lib/notices/readings';
import { stripOf } from '../../../lib/notices/strip';
import { radius, themedStyles, useTextScale } from '../../../theme';
import { RegionMark } from '../pages/RegionMark';

interface SourceStripProps {
  noticeId: string;
  source: Source;
  page: PageSummary;
  width: number;
}

/** The piece of the page that an entry was read from. Tapping it opens the page. */
export function SourceStrip({ noticeId, source, page, width: outerWidth }: SourceStripProps): ReactElement {
  const width = outerWidth - 2;
  const styles = useStyles();
  const navigation = useNavigation();
  const { data: uri, failureCount } = useQuery(pictureQuery(noticeId, source.page));
  const { frame, picture, mark } = stripOf(source.region, page, width, useTextScale());
  const strip = (
    <Tappable
      aria-label={`Show on page ${source.page}`}
      onPress={() => navigation.navigate('NoticePages', { noticeId, ...source })}
      style={[styles.frame, frame]}
    >
      {uri ? (
        <>
          <Image aria-hidden source={{ uri }} fadeDuration={0} style={[styles.placed, picture]} />
          <RegionMark box={mark} />
        </>
      ) : (
        failureCount > 0 && (
          <Text variant="secondary" center maxScale={1.3} style={{ width }}>
            The photo appears when you are online
          </Text>
        )
      )}
    </Tappable>
  );
  return (
    <View style={styles.window}>
      {frame.width > width + 1 ? <ScrollView horizontal>{strip}</ScrollView> : strip}
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  window: {
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.sm,
    backgroundColor: colors.raised,
  },
  frame: { overflow: 'hidden', justifyContent: 'center' },
  placed: { position: 'absolute' },
}));
