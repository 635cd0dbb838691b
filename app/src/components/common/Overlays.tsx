import {useEffect, useId, type ReactElement} from 'react';
import {create} from 'zustand';
import {Dialog} from './Dialog';
import {TapShield} from './TapShield';
import {Toast} from './Toast';

const useLayers = create<string[]>(() => []);

/**
 * Hosts the dialog and the toast. The app has one and so has each open sheet, since iOS
 * presents a modal only from the one on top; only the newest host shows anything.
 */
export function Overlays(): ReactElement | null {
  const id = useId();
  const onTop = useLayers(layers => layers.at(-1) === id);
  useEffect(() => {
    useLayers.setState(layers => [...layers, id], true);
    return () =>
      useLayers.setState(layers => layers.filter(layer => layer !== id), true);
  }, [id]);
  if (!onTop) return null;
  return (
    <>
      <Toast />
      <TapShield />
      <Dialog />
    </>
  );
}
