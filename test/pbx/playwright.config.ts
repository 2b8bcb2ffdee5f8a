import { configFor } from '../support/playwright-config';

export default configFor('pbx');
