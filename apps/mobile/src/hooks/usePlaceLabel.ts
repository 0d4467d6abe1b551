import { placeLabel } from '@rural-cargo/shared/places';
import type { Place } from '@rural-cargo/shared/wire';
import { useCallback } from 'react';
import { useLanguage } from '../i18n';

export function usePlaceLabel(): (place: Pick<Place, 'label' | 'devanagari'>) => string {
  const language = useLanguage();
  return useCallback((place) => placeLabel(place, language), [language]);
}
