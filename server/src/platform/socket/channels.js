/** Every socket listens on three channels: its caller's, its session's and its own. */
export const patientChannel = id => `patient:${id}`;
export const doctorChannel = id => `doctor:${id}`;
export const callerChannel = ({ role, id }) => `${role}:${id}`;
export const sessionChannel = id => `session:${id}`;
export const socketChannel = id => `socket:${id}`;
