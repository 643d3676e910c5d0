import type { Widget, WidgetSnapshot } from '@fmp/mobile/src/ports/widget';
import { useSyncExternalStore } from 'react';

let snapshot: WidgetSnapshot | null = null;
const listeners = new Set<() => void>();

function setSnapshot(next: WidgetSnapshot | null): void {
  snapshot = next;
  for (const listener of listeners) listener();
}

function subscribe(listener: () => void): () => void {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

export const widgetStandIn: Widget = { show: setSnapshot, clear: () => setSnapshot(null) };

export function useWidgetSnapshot(): WidgetSnapshot | null {
  return useSyncExternalStore(subscribe, () => snapshot);
}
