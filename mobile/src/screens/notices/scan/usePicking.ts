import { useCallback, useEffect, useState } from 'react';
import { errorMessage } from '../../../api';
import { camera } from '../../../lib/notices/device/camera';
import type { Picked } from '../../../lib/notices/device/types';
import { addPages } from '../../../lib/notices/scan/pages';

type Picker = () => Promise<Picked[] | 'denied'>;

interface Picking {
  pick: (picker: Picker) => void;
  /** Pictures are being shrunk and stored. */
  busy: boolean;
  /** Why files of the last choice were left out. */
  problems: string[];
  /** Only Settings can allow the camera again. */
  cameraDenied: boolean;
  /** The parent said no just now, and may be asked again. */
  cameraRefused: boolean;
}

export function usePicking(scanId: string): Picking {
  const [batches, setBatches] = useState(0);
  const [problems, setProblems] = useState<string[]>([]);
  const [isDenied, setDenied] = useState(false);
  const [justRefused, setJustRefused] = useState(false);

  const pick = useCallback(
    (picker: Picker): void => {
      const add = async (picked: Picked[] | 'denied'): Promise<void> => {
        if (picked === 'denied') return setJustRefused(true);
        if (picked.length === 0) return;
        if (picker === camera.takePhoto) setJustRefused(false);
        setBatches((count) => count + 1);
        setProblems(await addPages(scanId, picked));
        setBatches((count) => count - 1);
      };
      picker().then(add, (error) => setProblems([errorMessage(error)]));
    },
    [scanId],
  );

  useEffect(() => {
    const check = (): void => void camera.isDenied().then(setDenied, () => {});
    check();
    pick(camera.recoverPhoto);
    return camera.watch(check);
  }, [pick]);

  return { pick, busy: batches > 0, problems, cameraDenied: isDenied, cameraRefused: justRefused };
}
