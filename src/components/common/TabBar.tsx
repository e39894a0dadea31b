import type { ReactElement } from 'react';
import { Platform, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { LINE, SIZE, SPACE } from '../../constants/tokens';
import { makeStyles } from '../../contexts/ThemeContext';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Row } from './Layout';
import { Tappable } from './Tappable';

// iOS has no trait for a tab, and would give it no role at all.
const TAB_ROLE = Platform.OS === 'ios' ? 'button' : 'tab';

interface TabBarProps<Name> {
  tabs: readonly { name: Name; icon: IconName; activeIcon: IconName }[];
  activeIndex: number;
  onSelect: (name: Name) => void;
}

/** Grows with the text size, where the navigator's own bar has a fixed height. */
export function TabBar<Name extends string>({
  tabs,
  activeIndex,
  onSelect,
}: TabBarProps<Name>): ReactElement {
  const styles = useStyles();
  const { right, bottom, left } = useSafeAreaInsets();

  return (
    <View
      role="navigation"
      style={[styles.bar, { paddingRight: right, paddingBottom: bottom, paddingLeft: left }]}
    >
      <Row role="tablist" gap="none">
        {tabs.map(({ name, icon, activeIcon }, index) => {
          const isActive = index === activeIndex;
          const tone = isActive ? 'goldText' : 'muted';
          return (
            <Tappable
              key={name}
              role={TAB_ROLE}
              aria-selected={isActive}
              onPress={() => onSelect(name)}
              style={styles.tab}
            >
              <Icon name={isActive ? activeIcon : icon} size="large" tone={tone} />
              <AppText size="caption" tone={tone}>
                {name}
              </AppText>
            </Tappable>
          );
        })}
      </Row>
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  bar: { borderTopWidth: LINE.thin, borderTopColor: colors.edge, backgroundColor: colors.page },
  tab: { flex: 1, alignItems: 'center', minHeight: SIZE.tabBar, paddingVertical: SPACE.xs },
}));
