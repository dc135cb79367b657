import { render, screen } from '@testing-library/react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';
import { Sheet } from '@components/ui';
import '@i18n';

function touchAt(y, time) {
  const touch = {
    touchActive: true,
    currentTimeStamp: time,
    currentPageX: 0,
    currentPageY: y,
    previousPageX: 0,
    previousPageY: 0,
  };
  return {
    touchHistory: {
      touchBank: [touch],
      numberActiveTouches: 1,
      indexOfSingleActiveTouch: 0,
      mostRecentTimeStamp: time,
    },
  };
}

// As on a phone, the nearest view that takes a touch's start keeps it from all that it holds.
function drag(target, dy) {
  let view = target;
  while (view && !view.props.onStartShouldSetResponder?.(touchAt(0, 1))) view = view.parent;
  view?.props.onResponderGrant(touchAt(0, 1));
  view?.props.onResponderMove(touchAt(dy, 2));
  view?.props.onResponderRelease(touchAt(dy, 3));
}

it('closes at a swipe down from its title, and not at a tap', () => {
  const onClose = jest.fn();
  render(
    <SafeAreaInsetsContext value={{ top: 0, bottom: 0 }}>
      <Sheet open title="Title" onClose={onClose} />
    </SafeAreaInsetsContext>,
  );

  drag(screen.getByText('Title'), 2);
  expect(onClose).not.toHaveBeenCalled();
  drag(screen.getByText('Title'), 80);
  expect(onClose).toHaveBeenCalledTimes(1);
});
