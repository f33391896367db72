import { type CSSProperties, type ReactElement, useState } from 'react';
import { radius, TOUCH, useTheme } from '../../theme';
import { typeface } from '../../theme/typography';
import type { MomentPickerProps } from './MomentPicker';
import { MomentValue } from './MomentValue';

const LAST_TYPEABLE_DAY = '9999-12-31';
const PLACE: CSSProperties = {
  position: 'relative',
  display: 'flex',
  alignItems: 'center',
  minHeight: TOUCH,
  maxWidth: '100%',
};

/** The browser's own field lies unseen over the value in words, and takes its place while it has the focus. */
export function MomentPicker(props: MomentPickerProps): ReactElement {
  const { mode, label, value, onChange, min, max } = props;
  const { colors, font } = useTheme();
  const [focused, setFocused] = useState(false);
  // On the way to 2027 the field passes through the years 0002, 0020 and 0202.
  const [typing, setTyping] = useState<string | null>(null);
  const style: CSSProperties = {
    fontFamily: 'inherit',
    ...(typeface(font, 16, '400') as CSSProperties),
    ...(!focused && { position: 'absolute', width: '100%', height: '100%', opacity: 0, cursor: 'pointer' }),
    boxSizing: 'border-box',
    maxWidth: '100%',
    minHeight: 36,
    padding: '0 10px',
    border: 0,
    borderRadius: radius.sm,
    background: colors.raised,
    color: colors.text,
  };
  return (
    <div style={PLACE}>
      {!focused && <MomentValue {...props} />}
      <input
        type={mode}
        aria-label={label}
        value={typing ?? value ?? ''}
        min={min}
        max={mode === 'date' ? (max ?? LAST_TYPEABLE_DAY) : undefined}
        onChange={({ target }) => {
          setTyping(target.value);
          if (mode === 'time' || !target.value.startsWith('0')) onChange(target.value || null);
        }}
        onFocus={() => setFocused(true)}
        onBlur={() => {
          setFocused(false);
          setTyping(null);
        }}
        style={style}
      />
    </div>
  );
}
