import { mdiFilePdfBox, mdiReceiptTextOutline } from '@mdi/js';
import { PROVIDER_NAMES } from '@nogoya/rules';
import { useMutation } from '@tanstack/react-query';
import { Fragment, useState } from 'react';
import { useTranslation } from 'react-i18next';
import FailureNotice from '@components/FailureNotice';
import { Amount, Button, Divider, Fact, ListRow, Sheet } from '@components/ui';
import { formatInlineMoney } from '@i18n/format';
import { sharePdf } from '@services/files/pdf';
import { receiptGroups, receiptNumberOf, receiptPage } from './receipt';

export default function ReceiptRow({ appointment }) {
  const { t } = useTranslation();
  const [isOpen, setOpen] = useState(false);
  const number = receiptNumberOf(appointment);
  const paid = appointment.payments.find(payment => payment.confirming);
  const share = useMutation({
    mutationFn: () => sharePdf({ html: receiptPage(appointment), fileName: `${number}.pdf` }),
  });

  return (
    <>
      <ListRow
        icon={mdiReceiptTextOutline}
        title={t('appointments.receipt.title')}
        detail={
          paid
            ? `${formatInlineMoney(paid.amountXof)} · ${PROVIDER_NAMES[paid.provider]}`
            : t('appointments.receipt.free')
        }
        onPress={() => setOpen(true)}
      />
      <Sheet
        open={isOpen}
        title={t('appointments.receipt.numbered', { number })}
        onClose={() => setOpen(false)}
      >
        {receiptGroups(appointment).map((lines, index) => (
          <Fragment key={index}>
            {index > 0 && <Divider />}
            {lines.map(({ label, text, xof, isTotal }) => (
              <Fact key={label} label={label} value={text}>
                {text ? null : <Amount xof={xof} variant={isTotal ? 'heading' : 'smallStrong'} />}
              </Fact>
            ))}
          </Fragment>
        ))}
        <FailureNotice error={share.error} />
        <Button
          icon={mdiFilePdfBox}
          label={t('appointments.receipt.share')}
          busy={share.isPending}
          onPress={() => share.mutate()}
        />
      </Sheet>
    </>
  );
}
