import { useRouter } from 'expo-router';

import { routes } from '@/constants/routes';

/** Goes back, or up to `parent` when the screen was opened directly. */
export function useGoBack(parent: string = routes.library): () => void {
  const router = useRouter();
  return () => (router.canGoBack() ? router.back() : router.replace(parent));
}
