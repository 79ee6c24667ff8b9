import { useContext } from 'react';

import { WritingContext, type Writing } from './writingContext';

export function useWriting(): Writing {
  const writing = useContext(WritingContext);
  if (!writing) throw new Error('useWriting needs the writing screen above it');
  return writing;
}
