import { useDependants } from '@api/dependants';
import { Avatar } from './ui';

const TONES = ['sun', 'plum', 'leaf', 'rose', 'sky'];

/** Each dependant has a colour, and the account holder keeps the one that she has on Home. */
export default function PersonAvatar({ person, size }) {
  const place = useDependants().data?.findIndex(({ id }) => id === person.id);
  return <Avatar name={person.fullName} size={size} tone={TONES[place % TONES.length]} />;
}
