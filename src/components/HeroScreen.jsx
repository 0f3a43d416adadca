import {RefreshControl, ScrollView, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {makeStyles} from '../context/ThemeContext.jsx';
import {layoutStyles} from '../css/layoutStyles.js';
import {useAction} from '../hooks/useAction.js';
import Hero from './Hero.jsx';
import ScreenFrame from './ScreenFrame.jsx';

/** A first screen. The hero and its `card` scroll with the rest, under a green status bar. */
const HeroScreen = ({card, onRefresh, children, ...hero}) => {
  const styles = useStyles();
  const {top} = useSafeAreaInsets();
  const [handleRefresh, refreshing] = useAction(onRefresh);
  return (
    <ScreenFrame>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
        refreshControl={
          onRefresh && (
            <RefreshControl
              refreshing={refreshing}
              progressViewOffset={top}
              onRefresh={handleRefresh}
            />
          )
        }>
        <Hero {...hero}>{card}</Hero>
        <View style={[layoutStyles.page, styles.content]}>{children}</View>
      </ScrollView>
      <View style={[styles.statusBar, {height: top}]} />
    </ScreenFrame>
  );
};

const useStyles = makeStyles(({colors}) => ({
  content: {flexGrow: 1},
  statusBar: {position: 'absolute', top: 0, left: 0, right: 0, backgroundColor: colors.hero},
}));

export default HeroScreen;
