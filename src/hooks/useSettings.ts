import { t } from 'i18next';
import { useStore } from 'zustand';

import { showToast } from '@/components/ui/layout/toasts';
import { saveSettings, settingsStore, type Settings } from '@/platform/settings';

export function useSettings<Value>(select: (settings: Settings) => Value): Value {
  return useStore(settingsStore, select);
}

export function changeSettings(change: Partial<Settings>): void {
  saveSettings(change).catch(() => showToast({ message: t('settingNotSaved') }));
}
