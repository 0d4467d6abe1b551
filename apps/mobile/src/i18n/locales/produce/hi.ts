import type { Translation } from '../../translation';
import type { en } from './en';

export const hi: Translation<typeof en> = {
  onion: 'प्याज़',
  tomato: 'टमाटर',
  potato: 'आलू',
  grapes: 'अंगूर',
  pomegranate: 'अनार',
  soybean: 'सोयाबीन',
  wheat: 'गेहूँ',
  vegetables: 'सब्ज़ी',
  rice: 'चावल',
  maize: 'मक्का',
  cotton: 'कपास',
  banana: 'केला',
  chilli: 'मिर्च',
  garlic: 'लहसुन',
  gram: 'चना',
  mango: 'आम',
  flowers: 'फूल',
  fertiliser: 'खाद',
};
