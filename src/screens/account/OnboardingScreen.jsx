import {useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet, View} from 'react-native';
import {useSafeAreaFrame, useSafeAreaInsets} from 'react-native-safe-area-context';
import {Button, Logo, Row, ScreenFrame, Stack, Text} from '../../components/index.js';
import FieldArt from '../../components/onboarding/FieldArt.jsx';
import InstrumentsArt from '../../components/onboarding/InstrumentsArt.jsx';
import OfficeArt from '../../components/onboarding/OfficeArt.jsx';
import PageDots from '../../components/onboarding/PageDots.jsx';
import {useTheme} from '../../context/ThemeContext.jsx';
import {layoutStyles} from '../../css/layoutStyles.js';
import {SPACE} from '../../css/theme.js';

const SLIDES = [
  {name: 'instruments', Art: InstrumentsArt},
  {name: 'field', Art: FieldArt},
  {name: 'office', Art: OfficeArt},
];

const Slide = ({name, Art, width, artSize, current}) => {
  const {t} = useTranslation();
  return (
    <ScrollView aria-hidden={!current} style={{width}} contentContainerStyle={styles.slide}>
      <View aria-hidden style={{width: artSize, height: artSize}}>
        <Art />
      </View>
      <Stack gap="sm" style={layoutStyles.column}>
        <Text role="heading" variant="title" align="center">
          {t(`onboarding.slides.${name}.title`)}
        </Text>
        <Text tone="muted" align="center">
          {t(`onboarding.slides.${name}.message`)}
        </Text>
      </Stack>
    </ScrollView>
  );
};

const OnboardingScreen = ({onDone}) => {
  const {t} = useTranslation();
  const {tones} = useTheme();
  const frame = useSafeAreaFrame();
  const {top, left, right} = useSafeAreaInsets();
  const pager = useRef(null);
  const [index, setIndex] = useState(0);
  const width = frame.width - left - right;
  const artSize = Math.min(width * 0.7, frame.height * 0.4);
  const isLast = index === SLIDES.length - 1;

  const handleScroll = ({nativeEvent}) => setIndex(Math.round(nativeEvent.contentOffset.x / width));
  const handleNext = () => pager.current.scrollTo({x: (index + 1) * width});

  return (
    <ScreenFrame>
      <Row style={[styles.bar, {marginTop: top}]}>
        <Logo size={28} color={tones.brand.text} />
        <Text variant="heading" style={layoutStyles.grow}>
          {t('about.appName')}
        </Text>
        <Button variant="ghost" title={t('onboarding.skip')} onPress={onDone} />
      </Row>
      <ScrollView
        ref={pager}
        horizontal
        pagingEnabled
        tabIndex={0}
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={50}
        onScroll={handleScroll}>
        {SLIDES.map((slide, i) => (
          <Slide
            key={slide.name}
            {...slide}
            width={width}
            artSize={artSize}
            current={i === index}
          />
        ))}
      </ScrollView>
      <View style={layoutStyles.page}>
        <PageDots index={index} pages={SLIDES.length} />
        <Button
          title={isLast ? t('onboarding.start') : t('common.next')}
          onPress={isLast ? onDone : handleNext}
        />
      </View>
    </ScreenFrame>
  );
};

const styles = StyleSheet.create({
  bar: {padding: SPACE.sm, paddingLeft: SPACE.lg},
  slide: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.xxl,
    paddingHorizontal: SPACE.xl,
  },
});

export default OnboardingScreen;
