// Lets Expo follow this file's imports of TypeScript.
import 'tsx/cjs';

import { baseConfig } from '../plugins/base-config';

export default baseConfig('..', 'app.longcord.phone.dev');
