import FileCover from '@components/FileCover';
import PictureStrip from '@components/PictureStrip';
import ZoomablePhoto from '@components/ZoomablePhoto';
import { useThumbnail } from '@hooks/useThumbnail';
import ViewerFrame from './ViewerFrame';

/** A photo on the dark stage. In a `series`, the props of a PictureStrip, a swipe leads to the next. */
export default function PhotoViewer({ file, series, ...frame }) {
  const isInSeries = series?.files.length > 1;
  const thumbnail = useThumbnail(file, isInSeries ? 'small' : 'large');
  const swipe = step => series.files[series.chosen + step] && series.onChoose(series.chosen + step);

  return (
    <ViewerFrame dark file={file} foot={isInSeries && <PictureStrip {...series} />} {...frame}>
      {(path = thumbnail) =>
        path && file.width ? (
          <ZoomablePhoto
            key={series?.chosen}
            photo={file}
            path={path}
            onSwipe={isInSeries && swipe}
          />
        ) : (
          <FileCover file={file} />
        )
      }
    </ViewerFrame>
  );
}
