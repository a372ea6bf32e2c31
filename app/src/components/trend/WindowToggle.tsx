import { TREND_WINDOWS, type TrendWindow } from '@foldline/contract';
import { SegmentedControl } from '../SegmentedControl';

interface WindowToggleProps {
  value: TrendWindow;
  /** Follows the number: "d" or " days". */
  unit: string;
  onChange: (window: TrendWindow) => void;
}

export function WindowToggle({ value, unit, onChange }: WindowToggleProps) {
  const segments = TREND_WINDOWS.map(window => ({
    value: window,
    label: `${window}${unit}`,
  }));
  return (
    <SegmentedControl
      label="Period"
      segments={segments}
      value={value}
      onChange={onChange}
    />
  );
}
