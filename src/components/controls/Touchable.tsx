import type { ComponentProps, ReactNode } from 'react';
import { TouchableRipple } from 'react-native-paper';
import { useTheme } from '../../hooks';

type TouchableProps = Omit<ComponentProps<typeof TouchableRipple>, 'children'> & { children: ReactNode };

/** The base of every control: a ripple on Android and a highlight on iOS, clipped to the corner radius. */
export function Touchable({ children, ...rippleProps }: TouchableProps) {
  const { pressed } = useTheme().colors;
  return (
    <TouchableRipple role="button" borderless rippleColor={pressed} underlayColor={pressed} {...rippleProps}>
      <>{children}</>
    </TouchableRipple>
  );
}
