import { useQuery } from '@tanstack/react-query';
import type * as Gestures from './gestures';

/**
 * Dragging and pinching are a large part of the browser's download, so they arrive after the screen does.
 * Until then, or if they never can, the screen works by its buttons.
 */
export function useGestures(): typeof Gestures | undefined {
  return useQuery({
    queryKey: ['gestures'],
    queryFn: () => import('./gestures'),
    staleTime: Infinity,
    gcTime: Infinity,
    structuralSharing: false,
  }).data;
}
