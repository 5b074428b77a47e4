import { DefaultTheme } from '@react-navigation/native';
import { colors } from '@/constants/colors';

/** What both navigation containers share. */
export const appearance = {
  theme: {
    ...DefaultTheme,
    colors: { ...DefaultTheme.colors, background: colors.white, primary: colors.orange },
  },
  documentTitle: {
    formatter: (options?: { title?: string }, route?: { name: string }): string =>
      `${options?.title ?? route?.name ?? 'Home'} · Tipoff`,
  },
};
