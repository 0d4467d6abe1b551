import { expoExport } from './expo-export';

// Hermes's compiler is not published for Linux on Arm.
const canCompile = process.platform !== 'linux' || process.arch === 'x64';

const PLATFORMS = ['--platform', 'android', '--platform', 'ios'];

expoExport({
  // With source maps Hermes leaves its debug tables out of the bundle, as in Android's release build.
  flags: [...PLATFORMS, canCompile ? '--source-maps' : '--no-bytecode'],
  folder: 'dist/native',
  shake: false,
});
