import type { ReactElement } from 'react';
import type { SliderProps } from '../../src/contexts/PartsContext';
import { useTheme } from '../../src/contexts/ThemeContext';

/** The library's own web slider can't be worked by keyboard. The thumb is styled in index.html. */
export function BrowserSlider({
  label,
  value,
  min,
  max,
  color,
  onChange,
}: SliderProps): ReactElement {
  const { colors } = useTheme();
  const filled = ((value - min) / (max - min)) * 100;
  const style = {
    color,
    '--track': `linear-gradient(to right, ${color} ${filled}%, ${colors.outline} 0)`,
  };

  return (
    <input
      type="range"
      aria-label={label}
      value={value}
      min={min}
      max={max}
      style={style}
      onChange={({ target }) => onChange(target.valueAsNumber)}
    />
  );
}
