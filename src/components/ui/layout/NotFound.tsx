import { useRouter } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { routes } from '@/constants/routes';

import { Button } from '../primitives/Button';
import { BlankSlate } from './BlankSlate';
import { Screen } from './Screen';

interface Props {
  title?: string;
  hint?: string;
  /** Other ways on, before the one to the library. */
  children?: ReactNode;
}

/** The whole screen for an address that leads to nothing. */
export function NotFound({ title, hint, children }: Props): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  return (
    <Screen>
      <BlankSlate title={title ?? t('notFound')} hint={hint ?? t('notFoundHint')}>
        {children}
        <Button look="outlined" label={t('toLibrary')} onPress={() => router.dismissTo(routes.library)} />
      </BlankSlate>
    </Screen>
  );
}
