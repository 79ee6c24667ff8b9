import type { ReactElement } from 'react';
import { View } from 'react-native';

import { NotebookCard } from '../cards/NotebookCard';

// A heading, some action, a cue and its speech: the indent and the width of each line.
const SCRIPT_LINES = [
  [0, 74, 18],
  [0, 118, 9],
  [0, 92, 18],
  [44, 32, 9],
  [22, 76, 9],
] as const;

/** A script's first lines, with the caret waiting. */
export function BlankPage(): ReactElement {
  return (
    <NotebookCard aria-hidden className="h-[212px] w-[166px] px-6 pt-8" style={{ transform: [{ rotate: '-3deg' }] }}>
      {SCRIPT_LINES.map(([marginLeft, width, marginBottom], line) => (
        <View key={line} className="h-[3px] rounded-full bg-edge" style={{ marginLeft, width, marginBottom }} />
      ))}
      <View className="ml-[22px] h-4 w-0.5 rounded-full bg-accent" />
    </NotebookCard>
  );
}
