import daysOff, { callOffOnDaysOff } from './daysOff.js';
import hours from './hours.js';

export default { routes: [...hours, ...daysOff], jobs: [callOffOnDaysOff] };
