import { useEffect, useEffectEvent, useRef } from 'react';
import { FlatList as WebList, View } from 'react-native-web';

// A phone also reports the layout of a row that has only moved. A browser reports sizes alone.
function MovingCell({ onLayout, style, children }) {
  const cell = useRef(null);
  const report = useEffectEvent(() => {
    const { offsetTop: y, offsetWidth: width, offsetHeight: height } = cell.current ?? {};
    if (width) onLayout({ nativeEvent: { layout: { x: 0, y, width, height } } });
  });

  useEffect(() => {
    const watcher = new ResizeObserver(() => report());
    [cell.current, cell.current.parentElement].forEach(element => watcher.observe(element));
    return () => watcher.disconnect();
  }, []);

  return (
    <View ref={cell} style={style}>
      {children}
    </View>
  );
}

/** An inverted list gets its new rows before the others, which moves them all. */
export const FlatList = props => (
  <WebList CellRendererComponent={props.inverted ? MovingCell : undefined} {...props} />
);
