import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from './AppText';

interface Props {
  message: string;
  detail?: string;
  isError?: boolean;
  className?: string;
  /** Its buttons, usually of the `plain` look. */
  children?: ReactNode;
}

/** Something that the writer should know, in the flow of a screen. */
export function Notice({ message, detail, isError, className = '', children }: Props): ReactElement {
  return (
    <View
      role={isError ? 'alert' : 'status'}
      className={`rounded-2xl border bg-card px-4 py-3 ${isError ? 'border-danger' : 'border-edge'} ${className}`}
    >
      <AppText kind="strong" color={isError ? 'danger' : 'body'}>
        {message}
      </AppText>
      {detail !== undefined && <AppText color="soft">{detail}</AppText>}
      {children && <View className="-mx-3 -mb-2 flex-row flex-wrap">{children}</View>}
    </View>
  );
}
