import { createContext, type ReactNode, useCallback, useEffect, useMemo, useState } from 'react';
import { BackHandler, Platform, StyleSheet, View } from 'react-native';

export interface OverlayContent {
  element: ReactNode;
  onRequestClose: () => void;
}

interface OverlayEntry extends OverlayContent {
  id: string;
  /** False during the exit animation, when the entry keeps its last element. */
  isOpen: boolean;
}

interface OverlayRegistry {
  openOverlay: (id: string, content: OverlayContent) => void;
  closeOverlay: (id: string) => void;
}

interface OverlayPresence {
  isOpen: boolean;
  /** The overlay calls this when its exit animation ends. */
  unmountOverlay: () => void;
}

export const OverlayRegistryContext = createContext<OverlayRegistry | null>(null);
export const OverlayPresenceContext = createContext<OverlayPresence>({
  isOpen: false,
  unmountOverlay: () => undefined,
});

/**
 * Draws sheets and dialogs above `children`, in opening order. They are views and not native
 * modals, because iOS drops a share sheet or picker that is presented while a modal is closing.
 */
export function OverlayHost({ children }: { children: ReactNode }): ReactNode {
  const [entries, setEntries] = useState<OverlayEntry[]>([]);
  const registry = useMemo<OverlayRegistry>(
    () => ({
      openOverlay(id, content) {
        const openEntry = { ...content, id, isOpen: true };
        setEntries((current) =>
          current.some((entry) => entry.id === id)
            ? current.map((entry) => (entry.id === id ? openEntry : entry))
            : [...current, openEntry],
        );
      },
      closeOverlay(id) {
        setEntries((current) =>
          current.map((entry) => (entry.id === id ? { ...entry, isOpen: false } : entry)),
        );
      },
    }),
    [],
  );
  const removeEntry = useCallback((id: string) => {
    setEntries((current) => current.filter((entry) => entry.id !== id));
  }, []);

  const topEntry = entries.findLast((entry) => entry.isOpen);
  const requestClose = topEntry?.onRequestClose;
  useEffect(() => {
    if (!requestClose || Platform.OS !== 'android') return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      requestClose();
      return true;
    });
    return () => subscription.remove();
  }, [requestClose]);

  return (
    <OverlayRegistryContext value={registry}>
      <View aria-hidden={topEntry !== undefined} collapsable={false} style={styles.content}>
        {children}
      </View>
      {entries.map((entry) => (
        <OverlayLayer
          key={entry.id}
          entry={entry}
          isTop={entry === topEntry}
          onRemove={removeEntry}
        />
      ))}
    </OverlayRegistryContext>
  );
}

interface OverlayLayerProps {
  entry: OverlayEntry;
  isTop: boolean;
  onRemove: (id: string) => void;
}

function OverlayLayer({ entry, isTop, onRemove }: OverlayLayerProps): ReactNode {
  const { id, isOpen } = entry;
  const presence = useMemo<OverlayPresence>(
    () => ({ isOpen, unmountOverlay: () => onRemove(id) }),
    [id, isOpen, onRemove],
  );
  return (
    <View
      aria-hidden={!isTop}
      collapsable={false}
      onAccessibilityEscape={entry.onRequestClose}
      style={[styles.layer, !isOpen && styles.closingLayer]}
    >
      <OverlayPresenceContext value={presence}>{entry.element}</OverlayPresenceContext>
    </View>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
  layer: { position: 'absolute', inset: 0, overflow: 'hidden' },
  closingLayer: { pointerEvents: 'none' },
});
