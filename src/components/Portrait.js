import { Avatar } from './ui';

/** The one way that a doctor is pictured. */
export default function Portrait({ doctor, size }) {
  return <Avatar square name={doctor.fullName} size={size} tone="teal" />;
}
