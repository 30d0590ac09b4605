import {
  createContext,
  useContext,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import { useColorScheme } from 'react-native';

const DarkModeContext = createContext(false);

/** Subscribes to the system's colour scheme once, instead of once per text, icon and row. */
export function DarkModeProvider({
  children,
}: PropsWithChildren): ReactElement {
  const isDarkMode = useColorScheme() === 'dark';
  return <DarkModeContext value={isDarkMode}>{children}</DarkModeContext>;
}

export function useIsDarkMode(): boolean {
  return useContext(DarkModeContext);
}
