import { StyleSheet } from 'react-native';
import Pdf from 'react-native-pdf';
import { COLORS, GAPS } from '@theme';
import { toUri } from './files';

const FIT_WIDTH = 0;
export const MOST_PDF_ZOOM = 4;

const nothing = () => null;

/** The pages of a PDF, which scroll and zoom. `onFailure(isLocked)` says that it did not open. */
export const PdfPages = ({ path, password = '', zoom, onOpened, onPage, onFailure }) => (
  <Pdf
    source={{ uri: toUri(path) }}
    password={password}
    fitPolicy={FIT_WIDTH}
    scale={zoom}
    maxScale={MOST_PDF_ZOOM}
    spacing={GAPS.md}
    renderActivityIndicator={nothing}
    onLoadComplete={count => onOpened(count)}
    onPageChanged={number => onPage(number)}
    onError={({ message }) => onFailure(message.startsWith('Password required'))}
    style={styles.pages}
  />
);

const styles = StyleSheet.create({
  pages: { flex: 1, backgroundColor: COLORS.page },
});
