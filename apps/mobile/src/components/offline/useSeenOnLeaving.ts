import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useUserData } from '../../hooks/useUserData';
import type { Refusal } from '../../offline/queue/types';

/** A refusal counts as seen only once its screen is left, so that it never goes while being read. */
export function useSeenOnLeaving(refusals: Refusal[]): void {
  const navigation = useNavigation();
  const { queue } = useUserData();
  const unseen = refusals.flatMap(({ action, seen }) => (seen ? [] : action.id)).join();
  useEffect(() => {
    if (!unseen) return;
    const mark = (): void => void queue.markSeen(unseen.split(','));
    const stops = [
      navigation.addListener('blur', mark),
      // A screen that lies beneath others can be removed without having been shown again.
      navigation.addListener('beforeRemove', () => navigation.isFocused() && mark()),
    ];
    return () => stops.forEach((stop) => stop());
  }, [navigation, queue, unseen]);
}
