// Resolves light or dark from the user's preference and the system's.
import {
  createContext,
  use,
  useMemo,
  type ReactElement,
  type ReactNode,
} from 'react';
import {
  StatusBar,
  StyleSheet,
  useColorScheme,
  type ImageStyle,
  type TextStyle,
  type ViewStyle,
} from 'react-native';
import { useAppSelector } from '../store/hooks';
import { PALETTES, type ColorScheme, type Palette } from '../theme/palettes';

interface AppearanceProviderProps {
  children: ReactNode;
}

type NamedStyles = Record<string, ViewStyle | TextStyle | ImageStyle>;
type StyleFactory<Styles> = (palette: Palette) => Styles;

const AppearanceContext = createContext<ColorScheme>('light');

export function AppearanceProvider({
  children,
}: AppearanceProviderProps): ReactElement {
  const preference = useAppSelector(state => state.preferences.appearance);
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme = preference === 'system' ? systemScheme : preference;
  return (
    <AppearanceContext value={scheme}>
      <StatusBar
        barStyle={scheme === 'dark' ? 'light-content' : 'dark-content'}
      />
      {children}
    </AppearanceContext>
  );
}

export function useAppearance(): ColorScheme {
  return use(AppearanceContext);
}

export function usePalette(): Palette {
  return PALETTES[useAppearance()];
}

/** Types the factory that `useThemedStyles` takes. */
export function defineStyles<const Styles extends NamedStyles>(
  factory: StyleFactory<Styles>
): StyleFactory<Styles> {
  return factory;
}

export function useThemedStyles<Styles extends NamedStyles>(
  factory: StyleFactory<Styles>
): Styles {
  const palette = usePalette();
  return useMemo(() => StyleSheet.create(factory(palette)), [factory, palette]);
}
