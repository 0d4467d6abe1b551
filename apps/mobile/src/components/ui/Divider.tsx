import type { ReactElement } from 'react';
import { Divider as PaperDivider } from 'react-native-paper';

/** Not a re-export: Paper's Babel plugin misses those, and the whole library would be bundled. */
export function Divider(): ReactElement {
  return <PaperDivider bold />;
}
