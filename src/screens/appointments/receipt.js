import { formatMoney, html, PROVIDER_NAMES } from '@nogoya/rules';
import { i18n } from '@i18n';
import { formatDate, formatDoctor } from '@i18n/format';
import { formatMoment } from './formatMoment';

const label = (key, values) => i18n.t(`appointments.${key}`, values);

export const receiptNumberOf = ({ receiptNo }) => `NGY-${String(receiptNo).padStart(7, '0')}`;

/** Groups of `{ label, text }` and `{ label, xof }` lines. Others may see it, so it has no reason. */
export function receiptGroups(appointment) {
  const { doctor, promoCode, discountXof, payments, refunds } = appointment;
  const paid = payments.find(payment => payment.confirming);
  return [
    [
      { label: label('receipt.issued'), text: formatDate(appointment.confirmedAt) },
      { label: label('receipt.person'), text: appointment.personName },
      { label: label('receipt.doctor'), text: formatDoctor(doctor) },
      { label: label('receipt.hospital'), text: doctor.hospitalName },
      { label: label('one'), text: formatMoment(appointment.startsAt) },
    ],
    [
      { label: i18n.t('booking.price.fee'), xof: appointment.priceXof },
      {
        label: label('receipt.discount') + (promoCode ? ` (${promoCode})` : ''),
        xof: -discountXof,
      },
      { label: label('receipt.total'), xof: appointment.totalXof, isTotal: true },
      { label: label('receipt.provider'), text: PROVIDER_NAMES[paid?.provider] },
      { label: label('reference'), text: paid?.providerRef },
    ],
    ...refunds.map(refund => [
      { label: label(`refund.${refund.status}`), xof: refund.amountXof },
      {
        label: label('receipt.refundOf'),
        text: refund.paymentId !== paid?.id && label('receipt.extraPayment'),
      },
      { label: label('date'), text: formatDate(refund.paidAt ?? refund.requestedAt) },
      { label: label('reference'), text: refund.reference },
    ]),
  ].map(lines => lines.filter(line => line.text || 'xof' in line));
}

const rowOf = line =>
  html`<tr class="${line.isTotal && 'total'}">
    <th>${line.label}</th>
    <td>${line.text ?? `${line.xof < 0 ? '− ' : ''}${formatMoney(Math.abs(line.xof))}`}</td>
  </tr>`;

export const receiptPage = appointment =>
  html`<!doctype html>
    <html lang="${i18n.language}">
      <meta charset="utf-8" />
      <style>
        @page {
          size: A4;
          margin: 0;
        }
        body {
          margin: 0;
          padding: 20mm;
          font: 11pt/1.4 sans-serif;
          color: black;
        }
        header {
          border-bottom: 2pt solid;
          padding-bottom: 5mm;
        }
        h1 {
          margin: 0;
          font-size: 22pt;
        }
        h2 {
          margin: 10mm 0 2mm;
          font-size: 15pt;
        }
        table {
          width: 100%;
          padding: 4mm 0;
          border-bottom: 0.5pt solid gray;
          page-break-inside: avoid;
        }
        th {
          padding: 1mm 8mm 1mm 0;
          font-weight: normal;
          text-align: left;
          white-space: nowrap;
        }
        td {
          font-weight: bold;
          text-align: right;
          overflow-wrap: anywhere;
        }
        .total {
          font-size: 14pt;
        }
      </style>
      <header>
        <h1>Nogoya</h1>
        ${label('receipt.service')}
      </header>
      <h2>${label('receipt.numbered', { number: receiptNumberOf(appointment) })}</h2>
      ${receiptGroups(appointment).map(
        lines =>
          html`<table>
            ${lines.map(rowOf)}
          </table>`,
      )}
    </html>`;
