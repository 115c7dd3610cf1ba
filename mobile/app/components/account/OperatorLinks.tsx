import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useOperatorLinks } from '../../../hooks/account/useOperatorLinks';
import { Button } from '../common/Button';

export function OperatorLinks(): ReactElement | null {
  const links = useOperatorLinks();
  if (links.length === 0) return null;
  return (
    <View style={styles.row}>
      {links.map(({ label, open }) => (
        <Button
          key={label}
          compact
          variant='plain'
          label={label}
          onPress={open}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center' },
});
