export const SPACE = {none: 0, xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 32};
export const RADIUS = {card: 12, dialog: 16, sheet: 24, pill: 999};
export const TOUCH = {normal: 48, large: 64};

/** Lists and forms stop growing here, so that a tablet's lines stay readable. */
export const CONTENT_WIDTH = 720;

const TABULAR = {fontVariant: ['tabular-nums']};

export const TYPE = {
  display: {fontSize: 32, fontWeight: '700', ...TABULAR},
  title: {fontSize: 24, fontWeight: '700', ...TABULAR},
  subtitle: {fontSize: 20, fontWeight: '700', ...TABULAR},
  heading: {fontSize: 18, fontWeight: '700', ...TABULAR},
  strong: {fontSize: 16, fontWeight: '600', ...TABULAR},
  body: {fontSize: 16, ...TABULAR},
  label: {fontSize: 14, fontWeight: '600', ...TABULAR},
  small: {fontSize: 14, ...TABULAR},
  caption: {fontSize: 12, fontWeight: '500', ...TABULAR},
};

// In a tone, `text` reaches 4.5:1 on `tint`, on a card and on the page. `solid` is for marks only.
const tone = (text, tint, solid) => ({text, tint, solid});

export const lightTheme = {
  dark: false,
  colors: {
    page: '#F9FAFB',
    card: '#FFFFFF',
    field: '#F3F4F6',
    border: '#E5E7EB',
    text: '#1F2937',
    primary: '#007A35',
    onPrimary: '#FFFFFF',
    hero: '#007A35',
    onHero: '#FFFFFF',
    scrim: 'rgba(17, 24, 39, 0.5)',
  },
  tones: {
    brand: tone('#007A35', '#E6F7EF', '#00B14F'),
    success: tone('#065F46', '#D1FAE5', '#10B981'),
    warning: tone('#92400E', '#FEF3C7', '#F59E0B'),
    danger: tone('#B91C1C', '#FEE2E2', '#EF4444'),
    info: tone('#1E3A8A', '#DBEAFE', '#3B82F6'),
    muted: tone('#5B6472', '#F3F4F6', '#9CA3AF'),
  },
  shadow: {boxShadow: '0 2px 8px rgba(17, 24, 39, 0.08)'},
};

export const darkTheme = {
  dark: true,
  colors: {
    page: '#111827',
    card: '#1F2937',
    field: '#2B3646',
    border: '#374151',
    text: '#F9FAFB',
    primary: '#00B14F',
    onPrimary: '#04170C',
    hero: '#065F2E',
    onHero: '#FFFFFF',
    scrim: 'rgba(0, 0, 0, 0.65)',
  },
  tones: {
    brand: tone('#4ADE80', '#123524', '#00B14F'),
    success: tone('#6EE7B7', '#0B3B2E', '#10B981'),
    warning: tone('#FCD34D', '#422F0B', '#F59E0B'),
    danger: tone('#FCA5A5', '#4A1A1A', '#EF4444'),
    info: tone('#93C5FD', '#172F55', '#3B82F6'),
    muted: tone('#B4BCC8', '#2B3646', '#6B7280'),
  },
  shadow: {boxShadow: '0 2px 8px rgba(0, 0, 0, 0.35)'},
};
