import { readAudit } from './audit.js';
import { findByReference, listBookings } from './bookings.js';

export default { routes: [listBookings, findByReference, readAudit] };
