import { configFor } from '../support/playwright-config';

export default { ...configFor('tour'), fullyParallel: true, timeout: 900_000 };
