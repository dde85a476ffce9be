import { BackHandler } from 'react-native';

/** Has Android's Back run `handle` and nothing else, until the result is called. */
export function takeBackKey(handle: () => void): () => void {
  const taken = BackHandler.addEventListener('hardwareBackPress', () => {
    handle();
    return true;
  });
  return () => taken.remove();
}
