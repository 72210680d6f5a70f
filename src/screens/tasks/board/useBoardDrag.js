import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import { createContext, useEffect, useEffectEvent, useMemo, useRef, useState } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import { useDerivedValue, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { useSelector } from 'react-redux';
import { useMoveTask } from '../../../components/tasks/useMoveTask';
import { getAnchor } from '../../../domain/tasks/ordering';
import { canMoveTask } from '../../../domain/tasks/permissions';
import { useToast } from '../../../hooks/useToast';
import { selectMembership } from '../../../store/session/selectors';
import { findCard, findDropTarget, getEdgeScrollStep, getItemAtX } from './dragGeometry';

export const LONG_PRESS_DURATION_MS = 300;
const SCROLL_INTERVAL_MS = 16;
// A drag that starts near an edge does not scroll the list until it has moved this far.
const MIN_SCROLL_DISTANCE = 16;

/** Holds `{ drag, pointer, targetStatus, targetIndex }`. All but `drag` are shared values. */
export const DragContext = createContext(null);

/** A touch that moves before the long press ends fails this gesture, and scrolls the list instead. */
function useLongPressPan({ pointer, onDragStart, onDragEnd }) {
  return Gesture.Pan()
    .withTestId('task-drag')
    .maxPointers(1)
    .activateAfterLongPress(LONG_PRESS_DURATION_MS)
    .onStart(({ x, y }) => {
      pointer.set({ x, y });
      scheduleOnRN(onDragStart, { x, y });
    })
    .onUpdate(({ x, y }) => {
      pointer.set({ x, y });
    })
    .onEnd(({ x, y }, isReleased) => {
      scheduleOnRN(onDragEnd, isReleased ? { x, y } : null);
    });
}

/**
 * Returns the board's one drag `gesture`, which outlives the recycling of any card, and the value of DragContext.
 * `drag` holds `board` as it was at the start, so that a teammate's edit cannot move the cards under the finger.
 */
export function useBoardDrag({ board, measureBoard, scrollList }) {
  const membership = useSelector(selectMembership);
  const moveTask = useMoveTask();
  const showToast = useToast();
  const [drag, setDrag] = useState(null);
  // A drag can end before its start has rendered.
  const dragRef = useRef(null);
  const pointer = useSharedValue({ x: 0, y: 0 });
  const geometry = useSharedValue(null);
  const target = useDerivedValue(() => geometry.get() && findDropTarget(geometry.get(), pointer.get()));
  const targetStatus = useDerivedValue(() => target.get()?.status ?? null);
  const targetIndex = useDerivedValue(() => target.get()?.index ?? null);

  function startDrag(startPoint) {
    const startGeometry = measureBoard(board);
    const source = findCard(startGeometry, startPoint);
    if (!source) {
      return;
    }
    const task = board.columns[source.status][source.index];
    if (!canMoveTask(task, membership)) {
      showToast({ message: 'You can move only your own tasks and unassigned ones.' });
      return;
    }
    impactAsync(ImpactFeedbackStyle.Medium);
    geometry.set(startGeometry);
    dragRef.current = { task, source, startPoint, startGeometry, board };
    setDrag(dragRef.current);
  }

  /** `point` is null when the system cancels the gesture. */
  function endDrag(point) {
    const endedDrag = dragRef.current;
    dragRef.current = null;
    setDrag(null);
    if (endedDrag && point) {
      const { status, index } = findDropTarget(measureBoard(endedDrag.board), point);
      const anchor =
        index === null ? {} : getAnchor(endedDrag.board.columns[status], endedDrag.task.id, index);
      moveTask(endedDrag.task, { status, ...anchor });
    }
  }

  function handleScroll() {
    if (drag) {
      geometry.set(measureBoard(drag.board));
    }
  }

  const scrollAtEdge = useEffectEvent(() => {
    const { startGeometry, startPoint } = drag;
    const { x, y } = pointer.get();
    const step = getEdgeScrollStep(startGeometry, y);
    if (step !== 0 && Math.abs(y - startPoint.y) > MIN_SCROLL_DISTANCE) {
      scrollList(getItemAtX(startGeometry.lists, x, startGeometry.width).status, step);
    }
  });

  useEffect(() => {
    const timer = drag ? setInterval(() => dragRef.current && scrollAtEdge(), SCROLL_INTERVAL_MS) : undefined;
    return () => clearInterval(timer);
  }, [drag]);

  return {
    gesture: useLongPressPan({ pointer, onDragStart: startDrag, onDragEnd: endDrag }),
    dragContext: useMemo(
      () => ({ drag, pointer, targetStatus, targetIndex }),
      [drag, pointer, targetStatus, targetIndex],
    ),
    handleScroll,
  };
}
