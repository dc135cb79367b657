import {
  mdiCancel,
  mdiFileDocumentOutline,
  mdiFileOutline,
  mdiFlaskOutline,
  mdiImageOutline,
  mdiPill,
  mdiRadiologyBoxOutline,
} from '@mdi/js';
import { wordEntry } from '@nogoya/rules';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import FilePicture from '@components/FilePicture';
import { IconDisc } from '@components/ui';
import Line, { joined } from './Line';

const TILES = {
  prescription: { icon: mdiPill, tone: 'leaf' },
  revoked: { icon: mdiCancel, tone: 'danger' },
  lab: { icon: mdiFlaskOutline, tone: 'plum' },
  imaging: { icon: mdiRadiologyBoxOutline, tone: 'sky' },
  report: { icon: mdiFileDocumentOutline, tone: 'sun' },
  photo: { icon: mdiImageOutline, tone: 'rose' },
  other: { icon: mdiFileOutline, tone: 'teal' },
};

/** A prescription or a document. On a card of its own, it says `who` and `when`. */
export default function PartLine({ part, who, when }) {
  const { i18n } = useTranslation();
  const navigation = useNavigation();
  const { id, kind, type, revokedAt } = part;
  const { title, facts } = wordEntry(part, i18n.language);
  const isDocument = kind === 'document';
  const size = when ? 44 : 40;
  const tile = <IconDisc square size={size} {...TILES[revokedAt ? 'revoked' : (type ?? kind)]} />;

  return (
    <Line
      isHead={Boolean(when)}
      picture={isDocument ? <FilePicture file={part} size={size} instead={tile} /> : tile}
      title={title}
      detail={joined([who, ...facts, when])}
      tone={revokedAt ? 'danger' : 'soft'}
      onPress={() =>
        isDocument
          ? navigation.navigate('Document', { documentId: id, listed: part })
          : navigation.navigate('Prescription', { prescriptionId: id })
      }
    />
  );
}
