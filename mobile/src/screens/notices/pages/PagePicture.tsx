import type { Region } from '@newsletter/shared';
import { useQuery } from '@tanstack/react-query';
import { type ReactElement, type Ref, useState } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import type { Size } from '../../../lib/notices/device/pageSize';
import { boxOf } from '../../../lib/notices/strip';
import { RegionMark } from './RegionMark';
import { useGestures } from '../useGestures';
import type { Zoom } from './ZoomableView';

const OVERSIZE = 2;

const sizeOf = (uri: string): Promise<Size> =>
  new Promise((resolve, reject) => Image.getSize(uri, (width, height) => resolve({ width, height }), reject));

const scaled = ({ width, height }: Size, by: number): Size => ({ width: width * by, height: height * by });

interface PagePictureProps {
  uri: string;
  label: string;
  region?: Region;
  zoom: Ref<Zoom>;
}

/** A whole page, fitted to the space that it is given, with a region marked. */
export function PagePicture({ uri, label, region, zoom }: PagePictureProps): ReactElement {
  const gestures = useGestures();
  const [frame, setFrame] = useState<Size>();
  const { data: natural } = useQuery({
    queryKey: ['size', uri],
    queryFn: () => sizeOf(uri),
    staleTime: Infinity,
  });

  const page = (size: Size): ReactElement => (
    <View style={size}>
      <Image aria-label={label} source={{ uri }} style={size} />
      {region && <RegionMark box={boxOf(region, size)} weight={4} />}
    </View>
  );
  const content = (): ReactElement | null => {
    if (!frame?.width || !natural) return null;
    const fitted = scaled(natural, Math.min(frame.width / natural.width, frame.height / natural.height));
    if (!gestures) return page(fitted);
    return (
      <gestures.ZoomableView
        ref={zoom}
        frame={frame}
        fitted={fitted}
        focus={region && boxOf(region, fitted)}
        oversize={OVERSIZE}
      >
        {page(scaled(fitted, OVERSIZE))}
      </gestures.ZoomableView>
    );
  };
  return (
    <View
      style={styles.frame}
      onLayout={({ nativeEvent: { layout } }) => setFrame({ width: layout.width, height: layout.height })}
    >
      {content()}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, overflow: 'hidden', alignItems: 'center', justifyContent: 'center' },
});
