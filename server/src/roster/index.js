import { fillCalendars } from './calendars.js';

export default { jobs: [fillCalendars] };
