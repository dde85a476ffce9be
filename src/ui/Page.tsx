import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/** Scrolling content that is not a list. */
export function Page({ children }: { children: ReactNode }) {
  const { bottom } = useSafeAreaInsets();
  return (
    <ScrollView tabIndex={0} contentContainerStyle={{ flexGrow: 1, padding: 2, paddingBottom: bottom + 16 }}>
      {children}
    </ScrollView>
  );
}
