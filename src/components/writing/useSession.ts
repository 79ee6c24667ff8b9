import { createContext, useContext } from 'react';

import type { WritingSession } from './session';

export const SessionContext = createContext<WritingSession | null>(null);

export function useSession(): WritingSession {
  return useContext(SessionContext)!;
}
