import type { Translation } from '../../translation';
import type { en } from './en';

export const mr: Translation<typeof en> = {
  onion: 'कांदा',
  tomato: 'टोमॅटो',
  potato: 'बटाटा',
  grapes: 'द्राक्षे',
  pomegranate: 'डाळिंब',
  soybean: 'सोयाबीन',
  wheat: 'गहू',
  vegetables: 'भाजीपाला',
  rice: 'तांदूळ',
  maize: 'मका',
  cotton: 'कापूस',
  banana: 'केळी',
  chilli: 'मिरची',
  garlic: 'लसूण',
  gram: 'हरभरा',
  mango: 'आंबा',
  flowers: 'फुले',
  fertiliser: 'खत',
};
