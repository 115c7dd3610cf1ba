import type { ReactElement } from 'react';
import { ListRow, type ListRowProps } from './ListRow';
import { SwitchMark } from './SwitchMark';

interface ToggleRowProps extends Pick<
  ListRowProps,
  'icon' | 'divider' | 'flush' | 'disabled'
> {
  label: string;
  hint?: string;
  value: boolean;
  onChange: (value: boolean) => void;
}

/** The whole row is the switch, which makes it easy to hit. */
export function ToggleRow({
  label,
  hint,
  value,
  onChange,
  ...row
}: ToggleRowProps): ReactElement {
  return (
    <ListRow
      {...row}
      role='switch'
      aria-checked={value}
      title={label}
      subtitle={hint}
      onPress={() => onChange(!value)}
      trailing={<SwitchMark on={value} disabled={row.disabled} />}
    />
  );
}
