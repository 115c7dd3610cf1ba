import FontAwesome from '@expo/vector-icons/FontAwesome';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useIconFont } from '../../../hooks/common/useIconFont';
import { useLook } from '../../../hooks/common/useLook';
import type { ColorRole } from '../../../styles/look';

export type IconName = keyof typeof FontAwesome.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorRole;
}

/** Decoration: the control or text beside it carries the meaning. */
export function Icon({
  name,
  size = 18,
  color = 'text',
}: IconProps): ReactElement {
  const { colors } = useLook();
  const hasFont = useIconFont();
  // The box holds the icon's place while its font loads.
  return (
    <View
      aria-hidden
      style={{
        minWidth: size,
        height: size,
        alignItems: 'center',
        justifyContent: 'center',
      }}
    >
      {hasFont && (
        <FontAwesome
          name={name}
          size={size}
          color={colors[color]}
          selectable={false}
        />
      )}
    </View>
  );
}
