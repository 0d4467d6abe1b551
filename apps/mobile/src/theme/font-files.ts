import Devanagari from '../../assets/fonts/Devanagari.ttf';
import DevanagariSemiBold from '../../assets/fonts/DevanagariSemiBold.ttf';
import Icons from '../../assets/fonts/Icons.ttf';
import Jakarta from '../../assets/fonts/Jakarta.ttf';
import JakartaBold from '../../assets/fonts/JakartaBold.ttf';
import JakartaSemiBold from '../../assets/fonts/JakartaSemiBold.ttf';
import Sora from '../../assets/fonts/Sora.ttf';

export const FONT_FILES = {
  Devanagari,
  DevanagariSemiBold,
  Icons,
  Jakarta,
  JakartaBold,
  JakartaSemiBold,
  Sora,
};
