import { expoExport } from './expo-export';

// Hermes's compiler is not published for Linux on Arm.
const canCompile = process.platform !== 'linux' || process.arch === 'x64';

expoExport({
  flags: ['--platform', 'android', '--platform', 'ios', ...(canCompile ? [] : ['--no-bytecode'])],
  folder: 'dist/native',
  shake: false,
});
