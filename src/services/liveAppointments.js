export const startLiveAppointments = () => () => {};
