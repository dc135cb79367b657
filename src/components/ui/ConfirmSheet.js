import { useTranslation } from 'react-i18next';
import Button from './Button';
import Notice from './Notice';
import Sheet from './Sheet';
import Text from './Text';

/** Asks before something that cannot be taken back. `error` is the wording of a failed attempt. */
export default function ConfirmSheet({
  text,
  error,
  confirmLabel,
  keepLabel,
  variant = 'danger',
  busy,
  onConfirm,
  children,
  ...sheet
}) {
  const { t } = useTranslation();
  const buttons = (
    <>
      <Button label={confirmLabel} variant={variant} busy={busy} onPress={onConfirm} />
      <Button label={keepLabel ?? t('common.cancel')} variant="tinted" onPress={sheet.onClose} />
    </>
  );
  return (
    <Sheet footer={buttons} {...sheet}>
      {error ? <Notice tone="danger" role="alert" text={error} /> : null}
      {text ? (
        <Text variant="small" color="soft">
          {text}
        </Text>
      ) : null}
      {children}
    </Sheet>
  );
}
