import { createContext, useContext, useEffect, useId, useState } from 'react';

const QueueContext = createContext(null);

/** iOS presents one modal at a time, so a modal waits here until the previous one has left the screen. */
export function ModalQueueProvider({ children }) {
  return <QueueContext value={useState([])}>{children}</QueueContext>;
}

/** Holds a position in the queue while the component is mounted. Returns true once it is first. */
export function useIsFirstModal() {
  const [modalIds, setModalIds] = useContext(QueueContext);
  const modalId = useId();

  useEffect(() => {
    setModalIds((ids) => [...ids, modalId]);
    return () => setModalIds((ids) => ids.filter((id) => id !== modalId));
  }, [modalId, setModalIds]);

  return modalIds[0] === modalId;
}
