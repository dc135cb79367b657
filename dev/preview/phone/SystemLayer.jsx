import { mdiAirplane, mdiBattery70, mdiSignalCellular2 } from '@mdi/js';
import { useNow } from '@hooks/useNow';
import { formatTime } from '@i18n/format';
import Notifications from './Notifications.jsx';
import { phone } from './phone.js';
import { useStatusBars } from './reactNative.jsx';

const Glyph = ({ path }) => (
  <svg viewBox="0 0 24 24">
    <path d={path} />
  </svg>
);

/** What Android draws over the app: the status bar, and whatever the app was left for. */
export default function SystemLayer() {
  const { online, inFront, opened } = phone();
  const isLight = useStatusBars(({ styles }) => styles.at(-1)?.barStyle === 'light-content');

  return (
    <>
      <div
        className="status-bar"
        aria-hidden
        style={{ color: isLight || !inFront ? 'white' : '#1a2b32' }}
      >
        {formatTime(useNow())}
        <span>
          <Glyph path={online ? mdiSignalCellular2 : mdiAirplane} />
          <Glyph path={mdiBattery70} />
        </span>
      </div>
      <Notifications />
      {!inFront && (
        <div className="launcher">
          {opened ? `The phone opened ${opened}` : 'Nogoya is in the background.'}
          <button onClick={() => phone.setState({ inFront: true, opened: null })}>
            Back to Nogoya
          </button>
        </div>
      )}
    </>
  );
}
