import { useNavigation } from '@react-navigation/native';
import AttachSheet from './AttachSheet';

/**
 * Photographs or picks one document, names it, and queues it. All of `preset` is optional: `{ title,
 * type, taskId }`, with the `appointmentId` of a thread or the `person` whose record it joins.
 */
export default function AddDocumentSheet({ preset = {}, ...sheet }) {
  const navigation = useNavigation();
  return (
    <AttachSheet
      {...sheet}
      preset={preset}
      onPicked={([file], source) => navigation.navigate('AddDocument', { file, source, preset })}
    />
  );
}
