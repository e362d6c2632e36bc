import { Text, useTheme } from 'react-native-paper';
import { TYPE } from '../constants/theme.js';

export const Title = ({ style, ...props }) => <Text role="heading" style={[TYPE.title, style]} {...props} />;

export const Figure = ({ style, ...props }) => <Text style={[TYPE.figure, style]} {...props} />;

export const Strong = ({ style, ...props }) => <Text style={[TYPE.strong, style]} {...props} />;

export const Body = (props) => <Text variant="bodyLarge" {...props} />;

export function Quiet({ style, ...props }) {
  const { colors } = useTheme();
  return <Text variant="bodyMedium" style={[{ color: colors.onSurfaceVariant }, style]} {...props} />;
}
