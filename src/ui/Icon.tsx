import AntDesign from '@expo/vector-icons/AntDesign';
import { useAppTheme } from '../Theme';

export type IconName = keyof typeof AntDesign.glyphMap;

/** Always decoration: the control around it carries the name. */
export function Icon({ name, size = 22, color }: { name: IconName; size?: number; color?: string }) {
  const { colors } = useAppTheme();
  return <AntDesign name={name} size={size} color={color ?? colors.onSurfaceVariant} aria-hidden />;
}
