import uuid from 'react-native-uuid';

import type { Environment } from '@/core/model/environment';

export const appEnvironment: Environment = { now: () => new Date(), newId: () => uuid.v4() };
