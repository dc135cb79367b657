import { useEffect, useEffectEvent, useState } from 'react';
import { View } from 'react-native-web';
import { openPdf, PdfPage } from '../pdfPages.jsx';
import { fileSystem, pathOfUri } from '../phone/fileSystem.js';

const FILL = { position: 'absolute', inset: 0, overflow: 'auto' };

export default function Pdf({ source: { uri }, password, scale, spacing, style, ...listeners }) {
  const [pages, setPages] = useState([]);
  const tell = useEffectEvent((name, ...given) => listeners[name](...given));

  useEffect(() => {
    const opening = fileSystem.read(pathOfUri(uri)).then(bytes => openPdf(bytes, password));
    opening.then(
      opened => (setPages(opened), tell('onLoadComplete', opened.length, pathOfUri(uri))),
      error => tell('onError', error),
    );
  }, [uri, password]);

  function onScroll({ target: { scrollTop, scrollHeight, clientHeight } }) {
    const share = scrollTop / (scrollHeight - clientHeight) || 0;
    listeners.onPageChanged(Math.round(share * (pages.length - 1)) + 1, pages.length);
  }

  return (
    <View style={style}>
      <div data-testid="pdf" tabIndex={0} onScroll={onScroll} style={FILL}>
        {pages.map((page, index) => (
          <PdfPage
            key={index}
            page={page}
            style={{ width: `${100 * scale}%`, marginBottom: spacing }}
          />
        ))}
      </div>
    </View>
  );
}
