import {RADIUS, SPACE, TOUCH} from './theme.js';

/** The grey box that text inputs and pickers share. */
export const fieldStyles = ({colors, tones}) => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    minHeight: TOUCH.normal + 2,
    paddingHorizontal: SPACE.md,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: RADIUS.card,
    backgroundColor: colors.field,
  },
  focused: {borderColor: colors.primary},
  invalid: {borderColor: tones.danger.solid},
});
