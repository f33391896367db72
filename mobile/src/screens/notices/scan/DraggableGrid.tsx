import { type ReactElement, useEffect } from 'react';
import { StyleSheet } from 'react-native';
import {
  Gesture,
  GestureDetector,
  GestureHandlerRootView,
  type PanGesture,
} from 'react-native-gesture-handler';
import Animated, {
  clamp,
  type SharedValue,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { COLUMNS, GAP, type GridProps } from './grid';
import { holdScrollWhile } from './holdScroll';

const HOLD_MS = 350;
const SLIDE = { duration: 180 };

interface TileProps extends Omit<GridProps, 'ids'> {
  id: string;
  /** The order on screen, which runs ahead of the stored one during a drag. */
  order: SharedValue<string[]>;
}

function DraggableTile({ id, order, tile, renderTile, onMove }: TileProps): ReactElement {
  const [across, down] = [tile.width + GAP, tile.height + GAP];
  const held = useSharedValue<{ x: number; y: number } | null>(null);
  useEffect(() => holdScrollWhile(() => held.get() !== null), [held]);
  const cornerOf = (ids: string[]): { x: number; y: number } => {
    'worklet';
    const slot = ids.includes(id) ? ids.indexOf(id) : ids.length;
    return { x: (slot % COLUMNS) * across, y: Math.floor(slot / COLUMNS) * down };
  };

  const drag = (): PanGesture =>
    Gesture.Pan()
      .onStart(() => held.set(cornerOf(order.get())))
      .onChange(({ changeX, changeY }) => {
        const from = held.get();
        if (!from) return;
        const [x, y] = [from.x + changeX, from.y + changeY];
        held.set({ x, y });
        const others = order.get().filter((other) => other !== id);
        const cell =
          Math.max(0, Math.round(y / down)) * COLUMNS + clamp(Math.round(x / across), 0, COLUMNS - 1);
        const slot = Math.min(cell, others.length);
        if (order.get()[slot] !== id) order.set([...others.slice(0, slot), id, ...others.slice(slot)]);
      })
      .onEnd(() => {
        held.set(null);
        scheduleOnRN(onMove, id, order.get().indexOf(id));
      });

  const place = useAnimatedStyle(() => {
    const at = held.get();
    const { x, y } = cornerOf(order.get());
    return {
      zIndex: at ? 1 : 0,
      transform: [
        { translateX: at ? at.x : withTiming(x, SLIDE) },
        { translateY: at ? at.y : withTiming(y, SLIDE) },
        { scale: withTiming(at ? 1.04 : 1, SLIDE) },
      ],
    };
  });

  return (
    <Animated.View style={[styles.tile, tile, place]}>
      {renderTile(id, {
        handle: (part) => <GestureDetector gesture={drag().minDistance(2)}>{part}</GestureDetector>,
        surface: (part) => (
          <GestureDetector gesture={drag().activateAfterLongPress(HOLD_MS)} touchAction="pan-y">
            {part}
          </GestureDetector>
        ),
      })}
    </Animated.View>
  );
}

/** Tiles that make way for the one being dragged. */
export function DraggableGrid({ ids, ...grid }: GridProps): ReactElement {
  const order = useSharedValue(ids);
  useEffect(() => order.set(ids), [order, ids]);
  const height = Math.ceil(ids.length / COLUMNS) * (grid.tile.height + GAP) - GAP;
  return (
    <GestureHandlerRootView style={{ height }}>
      {ids.map((id) => (
        <DraggableTile key={id} id={id} order={order} {...grid} />
      ))}
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({ tile: { position: 'absolute', top: 0, left: 0 } });
