import { type CSSProperties, type ReactElement, useState } from 'react';
import { radius, TOUCH, useTheme } from '../../theme';
import { typeface } from '../../theme/typography';
import type { MomentPickerProps } from './MomentPicker';

const LAST_TYPEABLE_DAY = '9999-12-31';

/** The browser's own date or time field. */
export function MomentPicker({ mode, label, value, onChange, min, max }: MomentPickerProps): ReactElement {
  const { colors, font } = useTheme();
  // On the way to 2027 the field passes through the years 0002, 0020 and 0202.
  const [typing, setTyping] = useState<string | null>(null);
  const style: CSSProperties = {
    fontFamily: 'inherit',
    ...(typeface(font, 16, '400') as CSSProperties),
    boxSizing: 'border-box',
    minHeight: TOUCH,
    maxWidth: '100%',
    margin: '2px 0',
    padding: '0 10px',
    border: 'solid transparent',
    borderWidth: '4px 0',
    borderRadius: `${radius.sm}px / ${radius.sm + 4}px`,
    background: `${colors.raised} padding-box`,
    color: (typing ?? value) ? colors.text : colors.muted,
  };
  return (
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
      onBlur={() => setTyping(null)}
      style={style}
    />
  );
}
