import { Children, type PropsWithChildren, type ReactElement } from 'react';
import { View } from 'react-native';
import { LINE } from '../../constants/tokens';
import { makeStyles } from '../../contexts/ThemeContext';

/** Rules a line between its children. */
export function Divided({ children }: PropsWithChildren): ReactElement {
  const styles = useStyles();
  return (
    <View>
      {Children.map(Children.toArray(children), (child, index) => (
        <View style={index > 0 && styles.ruled}>{child}</View>
      ))}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  ruled: { borderTopWidth: LINE.thin, borderTopColor: colors.edge },
}));
