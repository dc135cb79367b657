import { useTranslation } from 'react-i18next';
import { Choices, Sheet } from '@components/ui';

/** Asks which person of the family, among `options`. */
export default function PersonSheet({ onClose, ...choices }) {
  const { t } = useTranslation();
  return (
    <Sheet open title={t('documents.add.person')} onClose={onClose}>
      <Choices stacked {...choices} />
    </Sheet>
  );
}
