import { createContext } from 'react';

import type { Library } from '@/core/library/library';

export const LibraryContext = createContext<Library | undefined>(undefined);
