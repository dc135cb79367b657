import { mdiFileAlertOutline, mdiLockOutline } from '@mdi/js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import FilePicture from '@components/FilePicture';
import { Button, Field, Outcome, Text, usePagePadding } from '@components/ui';
import ZoomButtons from '@components/ZoomButtons';
import { MOST_PDF_ZOOM, PdfPages } from '@device/pdfPages';
import { useKeepClear } from '@hooks/useKeepClear';
import { COLORS, CORNERS, GAPS } from '@theme';
import ViewerFrame from './ViewerFrame';

function PasswordForm({ wasWrong, onSubmit }) {
  const { t } = useTranslation();
  const [typed, setTyped] = useState('');
  const submit = () => typed && onSubmit(typed);
  return (
    <Outcome
      icon={mdiLockOutline}
      title={t('documents.reader.locked')}
      hint={t('documents.reader.lockedHint')}
    >
      <Field
        label={t('documents.reader.password')}
        error={wasWrong && !typed && t('documents.reader.wrongPassword')}
        secureTextEntry
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="go"
        value={typed}
        onChange={setTyped}
        onSubmitEditing={submit}
      />
      <Button label={t('documents.reader.open')} disabled={!typed} onPress={submit} />
    </Outcome>
  );
}

function Pages({ path, isAtFoot }) {
  const { t } = useTranslation();
  const padding = usePagePadding();
  const position = useKeepClear();
  const { bottom } = useSafeAreaInsets();
  const [{ password, failure }, setAttempt] = useState({});
  const [number, setNumber] = useState(1);
  const [count, setCount] = useState(0);
  const [zoom, setZoom] = useState(1);

  if (failure) {
    return (
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={padding}>
        {failure.isLocked ? (
          <PasswordForm
            wasWrong={Boolean(password)}
            onSubmit={typed => setAttempt({ password: typed })}
          />
        ) : (
          <Outcome
            icon={mdiFileAlertOutline}
            tone="waiting"
            title={t('documents.reader.unreadable')}
            hint={t('documents.reader.unreadableHint')}
          />
        )}
      </ScrollView>
    );
  }

  return (
    <View style={[styles.pages, zoom === 1 && styles.whole, isAtFoot && { marginBottom: bottom }]}>
      <PdfPages
        path={path}
        password={password}
        zoom={zoom}
        onOpened={setCount}
        onPage={setNumber}
        onFailure={isLocked => setAttempt({ password, failure: { isLocked } })}
      />
      {count > 0 && (
        <>
          <View ref={position} style={styles.position}>
            <Text
              variant="captionStrong"
              color="inverse"
              aria-live="polite"
              maxFontSizeMultiplier={1.6}
            >
              {t('documents.pageOf', { number, count })}
            </Text>
          </View>
          <ZoomButtons
            zoomBy={factor => setZoom(Math.max(1, Math.min(MOST_PDF_ZOOM, zoom * factor)))}
          />
        </>
      )}
    </View>
  );
}

export default function PdfReader(frame) {
  return (
    <ViewerFrame {...frame}>
      {path =>
        path ? (
          <Pages path={path} isAtFoot={!frame.foot} />
        ) : (
          <View style={[styles.pages, styles.whole]}>
            <FilePicture large file={frame.file} style={styles.firstPage} />
          </View>
        )
      }
    </ViewerFrame>
  );
}

const styles = StyleSheet.create({
  pages: { flex: 1, overflow: 'hidden' },
  whole: { paddingHorizontal: GAPS.lg },
  firstPage: { width: '100%', height: 'auto', aspectRatio: 0.7 },
  position: {
    position: 'absolute',
    left: GAPS.xxl,
    bottom: GAPS.xl,
    paddingHorizontal: GAPS.md,
    paddingVertical: GAPS.xs,
    borderRadius: CORNERS.pill,
    backgroundColor: COLORS.text,
  },
});
