import getPortrait from './getPortrait.js';
import { removePortrait, setPortrait } from './setPortrait.js';

export default { routes: [getPortrait, setPortrait, removePortrait] };
