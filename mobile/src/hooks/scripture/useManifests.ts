import { useQuery } from '@tanstack/react-query';

import type { Locale } from '@streamside/domain/fields';
import {
  findManifest,
  resolveTextLocale,
  type TranslationManifest,
} from '@streamside/domain/scripture/translationManifest';

import { getManifestsQuery } from '@/services/scripture/translationQueries';

import { useSession } from '../core/appContexts';
import type { LoadState } from '../core/useLiveQuery';

interface Manifests extends LoadState {
  /** Undefined until they are known. */
  manifests: TranslationManifest[] | undefined;
  /** That of the translation which a reader of `locale` gets. */
  currentManifest: TranslationManifest | undefined;
}

export function useManifests(locale: Locale): Manifests {
  const { data: manifests, error, refetch } = useQuery(getManifestsQuery(useSession()));
  const currentManifest = findManifest(manifests, resolveTextLocale(manifests, locale));
  return { manifests, currentManifest, error, retry: () => void refetch() };
}
