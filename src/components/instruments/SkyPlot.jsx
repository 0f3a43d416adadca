import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import Svg, {Circle, G, Path, Text as SvgText} from 'react-native-svg';
import {useTheme} from '../../context/ThemeContext.jsx';
import {useSky} from '../../hooks/instruments/useInstruments.js';
import {toRadians} from '../../survey/plane.js';
import {Card, Hint, Pill, Row} from '../index.js';

const HORIZON = 126;
const EDGE = 150;
const RINGS_DEG = [0, 30, 60];
const COMPASS = {north: 0, east: 90, south: 180, west: 270};
const COMPASS_ELEVATION_DEG = -11;

const SYSTEMS = {
  G: {name: 'GPS', tone: 'success'},
  R: {name: 'GLONASS', tone: 'danger'},
  E: {name: 'Galileo', tone: 'info'},
  C: {name: 'BeiDou', tone: 'warning'},
  J: {name: 'QZSS', tone: 'muted'},
  I: {name: 'NavIC', tone: 'muted'},
  S: {name: 'SBAS', tone: 'muted'},
};

const radiusAt = (elevationDeg) => HORIZON * (1 - elevationDeg / 90);

const placeAt = (azimuthDeg, elevationDeg) => {
  const [radius, azimuth] = [radiusAt(elevationDeg), toRadians(azimuthDeg)];
  return `translate(${(radius * Math.sin(azimuth)).toFixed(1)} ${(-radius * Math.cos(azimuth)).toFixed(1)})`;
};

const Label = ({size, ...props}) => (
  <SvgText
    y={size * 0.36}
    fontSize={size}
    fontFamily="sans-serif"
    fontWeight="700"
    textAnchor="middle"
    {...props}
  />
);

const Satellite = ({name, system, azimuthDeg, elevationDeg, used}) => {
  const {colors, tones} = useTheme();
  const ink = tones[SYSTEMS[system]?.tone ?? 'muted'].text;
  return (
    <G transform={placeAt(azimuthDeg, elevationDeg)}>
      <Circle r={12} fill={used ? ink : colors.card} stroke={ink} />
      <Label size={10} fill={used ? colors.card : ink}>
        {name}
      </Label>
    </G>
  );
};

const Dome = () => {
  const {t} = useTranslation();
  const {colors, tones} = useTheme();
  return (
    <>
      <Circle r={HORIZON} fill={colors.field} />
      <G fill="none" stroke={tones.muted.solid} strokeWidth={0.6}>
        {RINGS_DEG.map((elevation) => (
          <Circle key={elevation} r={radiusAt(elevation)} />
        ))}
        <Path d={`M${-HORIZON} 0H${HORIZON}M0 ${-HORIZON}V${HORIZON}`} />
      </G>
      {Object.entries(COMPASS).map(([side, azimuth]) => (
        <G key={side} transform={placeAt(azimuth, COMPASS_ELEVATION_DEG)}>
          <Label size={12} fill={tones.muted.text}>
            {t(`sky.${side}`)}
          </Label>
        </G>
      ))}
    </>
  );
};

const countUsed = (satellites) => satellites.filter(({used}) => used).length;

const Legend = ({sky}) => (
  <Row wrap gap="xs" style={styles.legend}>
    {Object.entries(SYSTEMS).map(([letter, {name, tone}]) => {
      const own = sky.filter(({system}) => system === letter);
      const label = `${letter} ${name} ${countUsed(own)}/${own.length}`;
      return own.length > 0 ? <Pill key={letter} tone={tone} label={label} /> : null;
    })}
  </Row>
);

/** The sky from above, north up, with the zenith in the middle. */
const SkyPlot = () => {
  const {t} = useTranslation();
  const sky = useSky();
  const summary = t(sky.length > 0 ? 'sky.summary' : 'sky.empty', {
    used: countUsed(sky),
    seen: sky.length,
  });
  return (
    <Card>
      <View accessible role="img" aria-label={t('sky.title')} style={styles.dome}>
        <View style={styles.square}>
          <Svg width="100%" height="100%" viewBox={`${-EDGE} ${-EDGE} ${2 * EDGE} ${2 * EDGE}`}>
            <Dome />
            {sky.map((satellite) => (
              <Satellite key={satellite.name} {...satellite} />
            ))}
          </Svg>
        </View>
      </View>
      <Legend sky={sky} />
      <Hint align="center">{summary}</Hint>
    </Card>
  );
};

const styles = StyleSheet.create({
  dome: {width: '100%', maxWidth: 380, alignSelf: 'center'},
  // Apart from maxWidth, or Yoga would leave room for a square of the full width.
  square: {aspectRatio: 1},
  legend: {justifyContent: 'center'},
});

export default SkyPlot;
