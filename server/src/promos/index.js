import managePromoCodes from './managePromoCodes.js';

export default { routes: managePromoCodes };
