import { useEffect, useRef, useState } from 'react';
import { Animated, PanResponder } from 'react-native';
import { useReducedMotion } from '@hooks/useReducedMotion';

const TAP_SLACK = 6;

/**
 * Keeps a view at `{ x, y }`, and lets a finger take it from there. Gives its `style` and the
 * `handlers` of the part that can be held. `onDrop` is given the place where it was let go.
 */
export function useDrag({ x, y }, listeners) {
  const isStill = useReducedMotion();
  const [offset] = useState(() => new Animated.ValueXY({ x, y }));
  const [isHeld, setHeld] = useState(false);
  const latest = useRef(null);

  useEffect(() => {
    latest.current = { x, y, ...listeners };
  });
  useEffect(() => {
    if (isHeld) return;
    if (isStill) offset.setValue({ x, y });
    else
      Animated.spring(offset, { toValue: { x, y }, friction: 9, useNativeDriver: false }).start();
  }, [x, y, isHeld, isStill, offset]);

  const [responder] = useState(() => {
    let from;
    const placeAfter = ({ dx, dy }) => ({ x: from.x + dx, y: from.y + dy });
    return PanResponder.create({
      onStartShouldSetPanResponder: () => true,
      onPanResponderTerminationRequest: () => false,
      onPanResponderGrant() {
        from = latest.current;
        setHeld(true);
      },
      onPanResponderMove: (event, gesture) => offset.setValue(placeAfter(gesture)),
      onPanResponderTerminate: () => setHeld(false),
      onPanResponderRelease(event, gesture) {
        if (Math.hypot(gesture.dx, gesture.dy) < TAP_SLACK) latest.current.onTap();
        else latest.current.onDrop(placeAfter(gesture));
        setHeld(false);
      },
    });
  });

  return {
    style: { transform: offset.getTranslateTransform() },
    handlers: {
      ...responder.panHandlers,
      accessible: true,
      role: 'button',
      accessibilityActions: [{ name: 'activate' }],
      onAccessibilityAction: listeners.onTap,
    },
  };
}
