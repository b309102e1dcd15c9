import { createContext, useContext, type ReactNode } from 'react';
import { createStore, useStore, type StoreApi } from 'zustand';

/** The content of each open sheet and dialog by id, lowest first. */
export type OverlayStack = StoreApi<ReadonlyMap<string, ReactNode>>;

export function createOverlayStack(): OverlayStack {
  return createStore<ReadonlyMap<string, ReactNode>>(() => new Map());
}

export const OverlayStackContext = createContext<OverlayStack>(createOverlayStack());

export function useHasOverlay(): boolean {
  return useStore(useContext(OverlayStackContext), (overlays) => overlays.size > 0);
}
