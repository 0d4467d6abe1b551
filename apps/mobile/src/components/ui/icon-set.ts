import createIconSet from '@expo/vector-icons/createIconSet';
import glyphs from '../../../assets/icon-glyphs.json';
import { FONT_FILES } from '../../theme/font-files';

export type IconName = keyof typeof glyphs;

// A default export, because metro.config.js also hands this module to Paper as its icon set.
export default createIconSet(glyphs, 'Icons', FONT_FILES.Icons);
