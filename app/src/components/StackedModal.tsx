import {
  createContext,
  useContext,
  useId,
  useLayoutEffect,
  useSyncExternalStore,
  type ReactNode,
} from 'react';
import {Modal, StyleSheet, View, type ModalProps} from 'react-native';

interface Opened {
  id: string;
  /** The modal that this one is rendered inside. */
  parentId: string | null;
  /** What it has handed to another modal to show. */
  content?: ReactNode;
}

const ParentContext = createContext<string | null>(null);

let opened: readonly Opened[] = [];
const watchers = new Set<() => void>();

function watch(onChange: () => void) {
  watchers.add(onChange);
  return () => watchers.delete(onChange);
}

function setOpened(next: readonly Opened[]) {
  opened = next;
  watchers.forEach(onChange => onChange());
}

/** The modal that shows this one: itself, if it was opened inside the topmost or over none. */
function hostOf(all: readonly Opened[], id: string): string | null {
  return all
    .slice(0, all.findIndex(each => each.id === id) + 1)
    .reduce<string | null>(
      (topId, each) => (each.parentId === topId ? each.id : topId),
      null,
    );
}

/**
 * iOS never shows a modal that is opened beside another, such as a confirmation or a
 * late print failure. This one is then drawn inside the other, over its content.
 */
export function StackedModal({children, ...modal}: ModalProps) {
  const id = useId();
  const parentId = useContext(ParentContext);
  const all = useSyncExternalStore(watch, () => opened);
  const hostId = hostOf(all, id);

  useLayoutEffect(() => {
    setOpened([...opened, {id, parentId}]);
    return () => setOpened(opened.filter(each => each.id !== id));
  }, [id, parentId]);
  useLayoutEffect(() => {
    if (hostId && hostId !== id) {
      setOpened(
        opened.map(each =>
          each.id === id ? {...each, content: children} : each,
        ),
      );
    }
  }, [id, hostId, children]);

  if (hostId !== id) {
    return null;
  }
  const guests = all.filter(
    each => each.id !== id && hostOf(all, each.id) === id,
  );
  return (
    <Modal {...modal}>
      <ParentContext value={id}>
        {[{id, content: children}, ...guests].map((layer, index) => (
          <View
            key={layer.id}
            collapsable={false}
            aria-hidden={index < guests.length}
            style={StyleSheet.absoluteFill}>
            {layer.content}
          </View>
        ))}
      </ParentContext>
    </Modal>
  );
}
