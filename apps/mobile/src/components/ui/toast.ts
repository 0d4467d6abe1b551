import Toast from 'react-native-toast-message';

export interface ToastDetails {
  tone: 'success' | 'info' | 'error';
  onPress?: () => void;
}

/** Long enough for a slow reader. */
const VISIBLE_MS = 5000;

function show(tone: ToastDetails['tone']) {
  return (message: string, onPress?: () => void): void => {
    const props: ToastDetails = { tone, onPress };
    Toast.show({ type: 'message', text1: message, visibilityTime: VISIBLE_MS, props });
  };
}

export const toast = {
  success: show('success'),
  info: show('info'),
  error: show('error'),
  clear: (): void => Toast.hide(),
};
